// A tap on a notification can start the app with no screen, and its handlers must be in place by then.
import './notifications';
