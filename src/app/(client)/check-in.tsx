import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CheckInForm } from '@/components/check-in/check-in-form';
import { isEmotion } from '@/domain/emotions';

export default function CheckInScreen(): ReactNode {
  const { emotion } = useLocalSearchParams();
  return <CheckInForm tappedEmotion={isEmotion(emotion) ? emotion : null} />;
}
