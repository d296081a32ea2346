import { useState, type ReactNode } from 'react';

import { CreateWizard } from '@/components/thought-log/wizard/create-wizard';

export default function NewThoughtLogScreen(): ReactNode {
  const [restartCount, setRestartCount] = useState(0);
  return <CreateWizard key={restartCount} onRestart={() => setRestartCount(restartCount + 1)} />;
}
