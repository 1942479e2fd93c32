export { reportCrash, startCrashReports } from './sentry';
