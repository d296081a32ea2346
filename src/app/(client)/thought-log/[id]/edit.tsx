import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { UnavailableThoughtLog } from '@/components/thought-log/unavailable-thought-log';
import { EditWizard } from '@/components/thought-log/wizard/edit-wizard';
import { useThoughtLog } from '@/hooks/use-thought-log';

export default function EditThoughtLogScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const result = useThoughtLog(id);
  // The form keeps the log it opened with, even if another phone deletes it meanwhile.
  const [openedLog, setOpenedLog] = useState(result.thoughtLog);
  if (!openedLog && result.thoughtLog) setOpenedLog(result.thoughtLog);
  return openedLog ? <EditWizard thoughtLog={openedLog} /> : <UnavailableThoughtLog {...result} />;
}
