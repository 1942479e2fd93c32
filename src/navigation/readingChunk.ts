// The long texts that anyone may read.
export { LessonLink } from '../components/learn/LessonLink';
export { default as About } from '../screens/AboutScreen';
export { default as Glossary } from '../screens/GlossaryScreen';
export { default as Learn } from '../screens/LearnScreen';
export { default as Lesson } from '../screens/LessonScreen';
export { default as Licences } from '../screens/LicencesScreen';
export { default as Privacy } from '../screens/PrivacyScreen';
export { default as Terms } from '../screens/TermsScreen';
