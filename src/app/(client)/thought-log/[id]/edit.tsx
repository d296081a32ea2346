import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { UnavailableThoughtLog } from '@/components/thought-log/unavailable-thought-log';
import { EditWizard } from '@/components/thought-log/wizard/edit-wizard';
import { getThoughtLogFields } from '@/domain/thought-log';
import { useAppSelector } from '@/hooks/use-store';
import { useThoughtLog } from '@/hooks/use-thought-log';
import { selectEditDraft } from '@/store/edit-drafts';

export default function EditThoughtLogScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const result = useThoughtLog(id);
  // The form keeps what it opened with, even if another phone deletes the log meanwhile.
  const [draft] = useState(useAppSelector((state) => selectEditDraft(state, id)));
  const [openedLog, setOpenedLog] = useState(result.thoughtLog);
  if (!openedLog && result.thoughtLog) setOpenedLog(result.thoughtLog);

  const initialFields = draft?.fields ?? (openedLog && getThoughtLogFields(openedLog));
  if (!initialFields) return <UnavailableThoughtLog {...result} />;
  return (
    <EditWizard
      id={id}
      initialFields={initialFields}
      resumedStep={draft?.step}
      savedOccurredAt={openedLog?.occurredAt}
    />
  );
}
