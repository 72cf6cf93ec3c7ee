import type { PublicMember } from '@tracker/core/account';
import type { TitleKey } from '@tracker/core/catalogue';
import {
  MAX_REPORT_DETAILS_LENGTH,
  REPORT_REASON_LABELS,
  REPORT_REASONS,
  type ReportReason,
} from '@tracker/core/friends';
import { useState, type ReactElement } from 'react';
import { getErrorMessage } from '../../platform/error-message.ts';
import { Button, Chip, Notice, Row, Sheet, showToast, Text, TextField } from '../../ui/index.ts';
import { useSendReport } from './mutations.ts';

interface ReportSheetProps {
  member: PublicMember;
  /** Set to report the member's review of this title. */
  titleKey?: TitleKey;
  isOpen: boolean;
  onClose: () => void;
}

/** Keeps what was typed when it is closed without sending. */
export function ReportSheet({ member, titleKey, isOpen, onClose }: ReportSheetProps): ReactElement {
  const [reason, setReason] = useState<ReportReason>();
  const [details, setDetails] = useState('');
  const { mutate, isPending, error } = useSendReport();

  function handleSent(): void {
    setReason(undefined);
    setDetails('');
    onClose();
    showToast('Report sent. Thank you');
  }

  function sendReport(): void {
    if (!reason) return;
    mutate(
      { member_id: member.id, title_key: titleKey, reason, details },
      { onSuccess: handleSent },
    );
  }

  return (
    <Sheet
      title={titleKey ? 'Report review' : `Report @${member.handle}`}
      isOpen={isOpen}
      onClose={onClose}
      footer={
        <>
          {error && <Notice tone="danger" icon="circle-alert" message={getErrorMessage(error)} />}
          <Button
            label="Send report"
            isDisabled={!reason}
            isBusy={isPending}
            onPress={sendReport}
          />
        </>
      }
    >
      <Text color="textMuted">{`What is wrong? @${member.handle} is not told about your report.`}</Text>
      <Row role="radiogroup" aria-label="Reason" gap="sm" isWrapping>
        {REPORT_REASONS.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={REPORT_REASON_LABELS[option]}
            isSelected={option === reason}
            onPress={() => setReason(option)}
          />
        ))}
      </Row>
      <TextField
        label="Details (optional)"
        value={details}
        onChangeText={setDetails}
        maxLength={MAX_REPORT_DETAILS_LENGTH}
        multiline
        hasCounter
      />
    </Sheet>
  );
}
