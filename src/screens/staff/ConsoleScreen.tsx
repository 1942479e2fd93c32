import { isRunningLow } from '../../../domain/menu/stockList';
import { SECOND } from '../../../domain/time';
import { passcodeStateOf } from '../../../domain/visits/passcodeWindow';
import { StatusTiles } from '../../components/bar/StatusTiles';
import { SetUpChecklist } from '../../components/bar/SetUpChecklist';
import { Screen, SettingsGroup, SettingsRow, TopBar, type IconName } from '../../components/common';
import { useReportedLine } from '../../components/community/useReportedLine';
import { useTranslation } from '../../i18n';
import { selectRole } from '../../store/account/session';
import { useAppSelector, useFeedLoading, useNow } from '../../store/hooks';
import { selectMenu } from '../../store/menu/offers';
import { selectPasscode } from '../../store/visits/floor';
import type { Routes, ScreenProps } from '../../types/routes';

const ROWS = {
  tonight: [
    ['SpokenOrder', 'add-circle-outline'],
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
    Stock: low > 0 ? t('bar.console.low', { sakes: low }) : undefined,
    Passcode: state === 'valid' ? passcode?.code : state && t(`visits.passcode.states.${state}`),
  };
}

export default function ConsoleScreen({ navigation }: ScreenProps<'Console'>) {
  const { t } = useTranslation();
  const groups = useAppSelector(selectRole) === 'admin' ? ADMIN_GROUPS : STAFF_GROUPS;
  const { status } = useFeedLoading('settings', 'catalogue', 'menu', 'passcode');
  const values = useRowValues();
  return (
    <Screen scroll header={<TopBar title={t('bar.routes.Console')} />}>
      {status === 'ready' && <SetUpChecklist />}
      <StatusTiles />
      {groups.map((group) => (
        <SettingsGroup key={group} title={t(`bar.console.groups.${group}`)}>
          {ROWS[group].map(([route, icon]) => (
            <SettingsRow
              key={route}
              icon={icon}
              label={t(`bar.routes.${route}`)}
              value={values[route]}
              onPress={() => navigation.navigate(route)}
            />
          ))}
        </SettingsGroup>
      ))}
    </Screen>
  );
}
