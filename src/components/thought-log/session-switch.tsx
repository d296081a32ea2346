import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/list-group';
import { SwitchRow } from '@/components/ui/list-row';

interface SessionSwitchProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SessionSwitch({ value, onChange }: SessionSwitchProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ListGroup>
      <SwitchRow
        icon={value ? 'bookmark' : 'bookmark-outline'}
        label={t('thoughts.fields.flaggedForSession')}
        description={t('thoughts.wizard.flagDescription')}
        value={value}
        onValueChange={onChange}
      />
    </ListGroup>
  );
}
