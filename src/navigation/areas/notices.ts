import NoticeScreen from '../../screens/NoticeScreen';
import NoticeEditorScreen from '../../screens/staff/NoticeEditorScreen';
import NoticesScreen from '../../screens/staff/NoticesScreen';
import type { Area } from '../area';

export const notices: Area = {
  guest: { Notice: NoticeScreen },
  staff: { Notices: NoticesScreen, NoticeEditor: NoticeEditorScreen },
};
