import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../context/online';
import { useAppSelector, useOperation } from '../../store/hooks';
import { selectTab } from '../../store/orders/ownOrders';
import { useActiveVisit } from '../../store/visits/ownVisit';
import { ButtonPair, Callout, RefusalNote } from '../common';
import { CallStaffSheet } from './CallStaffSheet';
import { StaffCalls } from './StaffCalls';

export function TabActions() {
  const { t } = useTranslation();
  const online = useOnline();
  const visit = useActiveVisit();
  const { payable } = useAppSelector(selectTab);
  const bill = useOperation('callStaff');
  const [calling, setCalling] = useState(false);

  if (!visit && payable.every((order) => order.counterRequestedAt !== null)) {
    return <Callout text={t('till.payment.waiting')} />;
  }
  return (
    <>
      <StaffCalls />
      <RefusalNote refusal={bill.refusal} />
      <ButtonPair
        minor={
          visit && {
            label: t('visits.calls.title'),
            icon: 'hand-left-outline',
            onPress: () => setCalling(true),
          }
        }
        main={{
          label: t('visits.calls.bill.label'),
          busy: bill.busy,
          disabled: !online,
          onPress: () => void bill.run({ reason: 'bill' }),
        }}
      />
      {calling && <CallStaffSheet onClose={() => setCalling(false)} />}
    </>
  );
}
