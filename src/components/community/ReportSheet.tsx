import { useState } from 'react';
import {
  REPORT_REASONS,
  type Author,
  type ReportReason,
  type ReviewFace,
} from '../../../domain/community/records';
import { useDialogs } from '../../context/dialogs';
import { useTranslation } from '../../i18n';
import { selectRole } from '../../store/account/session';
import { ruleOnReview } from '../../store/community';
import { useAction, useAppSelector, useOperation } from '../../store/hooks';
import { Button, ChipChoice, RefusalNote, Rule, Sheet, Stack, Text } from '../common';
import { ContactLine } from './ContactLine';
import { useBlocking } from './useBlocking';

interface Props {
  review: Pick<ReviewFace, 'id' | 'author'>;
  onClose: () => void;
}

export function ReportSheet(props: Props) {
  const { t } = useTranslation();
  const { author } = props.review;
  const isGuest = useAppSelector(selectRole) === 'guest';
  return (
    <Sheet title={t('community.report.title')} onClose={props.onClose}>
      {isGuest ? <ReportPart {...props} /> : <HidePart {...props} />}
      <Rule />
      {author ? (
        <BlockPart author={author} onClose={props.onClose} />
      ) : (
        <Text>{t('community.block.onceSigned')}</Text>
      )}
      {isGuest && <ContactLine />}
    </Sheet>
  );
}

function ReportPart({ review, onClose }: Props) {
  const { t } = useTranslation();
  const { toast } = useDialogs();
  const [reason, setReason] = useState<ReportReason | null>(null);
  const { run, busy, refusal } = useOperation('reportReview');
  async function send() {
    if (!reason || !(await run({ reviewId: review.id, reason })).ok) return;
    onClose();
    toast(t('community.report.sent'));
  }
  return (
    <Stack gap="md">
      <Text>{t('community.report.question')}</Text>
      <ChipChoice
        options={REPORT_REASONS.map((value) => ({ value, label: t(`community.report.reasons.${value}`) }))}
        value={reason}
        onChange={setReason}
      />
      <RefusalNote refusal={refusal} />
      <Button
        icon="flag-outline"
        label={t('community.report.send')}
        disabled={!reason}
        busy={busy}
        onPress={send}
      />
    </Stack>
  );
}

/** Staff have nobody to report to, so they act on the spot. */
function HidePart({ review, onClose }: Props) {
  const { t } = useTranslation();
  const { toast } = useDialogs();
  const { run, busy, refusal } = useAction(ruleOnReview);
  async function hide() {
    if (!(await run({ reviewId: review.id, hidden: true })).ok) return;
    onClose();
    toast(t('community.moderation.nowHidden'));
  }
  return (
    <Stack gap="md">
      <Text>{t('community.moderation.lead')}</Text>
      <RefusalNote refusal={refusal} />
      <Button
        kind="danger"
        icon="eye-off-outline"
        label={t('community.moderation.hide')}
        busy={busy}
        onPress={hide}
      />
    </Stack>
  );
}

function BlockPart({ author: { id, name }, onClose }: { author: Author; onClose: () => void }) {
  const { t } = useTranslation();
  const { toggleBlock } = useBlocking(id, name);
  const block = () => {
    onClose();
    toggleBlock();
  };
  return (
    <Stack gap="md">
      <Text>{t('community.block.effect')}</Text>
      <Button
        kind="secondary"
        icon="ban-outline"
        label={t('community.block.blockName', { name })}
        onPress={block}
      />
    </Stack>
  );
}
