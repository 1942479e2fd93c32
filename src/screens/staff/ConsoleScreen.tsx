import { useTranslation } from 'react-i18next';
import { isRunningLow } from '../../../domain/menu/shelf';
import { SECOND } from '../../../domain/time';
import { passcodeStateOf } from '../../../domain/visits/passcodeWindow';
import { Screen, SettingsGroup, SettingsRow, TopBar, type IconName } from '../../components/common';
import { selectMenu } from '../../store/bar';
import { selectPasscode } from '../../store/console';
import { useAppSelector, useFeedLoading, useNow } from '../../store/hooks';
import { selectRole } from '../../store/session';
import type { Routes, ScreenProps } from '../../types/routes';
import { useReportedLine } from '../parts/community/useReportedLine';
import { ServiceTiles } from '../parts/console/ServiceTiles';
import { SetUpChecklist } from '../parts/console/SetUpChecklist';

const ROWS = {
  tonight: [
    ['WalkInOrder', 'add-circle-outline'],
    ['Stock', 'cube-outline'],
    ['Passcode', 'keypad-outline'],
    ['Closing', 'stats-chart-outline'],
  ],
  catalogue: [
    ['Sakes', 'library-outline'],
    ['Breweries', 'business-outline'],
    ['Labels', 'qr-code-outline'],
    ['Import', 'swap-vertical-outline'],
    ['Readings', 'language-outline'],
  ],
  guests: [
    ['Notices', 'megaphone-outline'],
    ['Moderation', 'chatbubbles-outline'],
    ['WordFilter', 'funnel-outline'],
  ],
  admin: [
    ['BarSettings', 'storefront-outline'],
    ['StaffAccounts', 'id-card-outline'],
    ['BadgeEditor', 'ribbon-outline'],
  ],
} as const satisfies Record<string, [keyof Routes, IconName][]>;

const STAFF_GROUPS = ['tonight', 'catalogue', 'guests'] as const;
const ADMIN_GROUPS = [...STAFF_GROUPS, 'admin'] as const;

function useRowValues(): Partial<Record<keyof Routes, string>> {
  const { t } = useTranslation();
  const now = useNow(30 * SECOND);
  const passcode = useAppSelector(selectPasscode);
  const low = useAppSelector((state) => Object.values(selectMenu(state).offers).filter(isRunningLow).length);
  const state = passcode && passcodeStateOf(passcode, now);
  const reported = useReportedLine();
  return {
    Moderation: reported,
    Stock: low > 0 ? t('staff.console.low', { sakes: low }) : undefined,
    Passcode: state === 'valid' ? passcode?.code : state && t(`staff.passcode.states.${state}`),
  };
}

export default function ConsoleScreen({ navigation }: ScreenProps<'Console'>) {
  const { t } = useTranslation();
  const groups = useAppSelector(selectRole) === 'admin' ? ADMIN_GROUPS : STAFF_GROUPS;
  const { status } = useFeedLoading('settings', 'catalogue', 'menu', 'passcode');
  const values = useRowValues();
  return (
    <Screen scroll header={<TopBar title={t('staff.routes.Console')} />}>
      {status === 'ready' && <SetUpChecklist />}
      <ServiceTiles />
      {groups.map((group) => (
        <SettingsGroup key={group} title={t(`staff.console.groups.${group}`)}>
          {ROWS[group].map(([route, icon]) => (
            <SettingsRow
              key={route}
              icon={icon}
              label={t(`staff.routes.${route}`)}
              value={values[route]}
              onPress={() => navigation.navigate(route)}
            />
          ))}
        </SettingsGroup>
      ))}
    </Screen>
  );
}
