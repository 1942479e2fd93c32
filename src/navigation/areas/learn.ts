import GlossaryScreen from '../../screens/GlossaryScreen';
import LearnScreen from '../../screens/LearnScreen';
import LessonScreen from '../../screens/LessonScreen';
import MyTasteScreen from '../../screens/MyTasteScreen';
import TasteFinderScreen from '../../screens/TasteFinderScreen';
import type { Area } from '../area';

export const learn: Area = {
  tabs: { Learn: LearnScreen },
  guest: {
    Lesson: LessonScreen,
    Glossary: GlossaryScreen,
    TasteFinder: TasteFinderScreen,
    MyTaste: MyTasteScreen,
  },
};
