import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { navigateToStage } from '../../navigation/navigate';

export function StageRedirect({ route }: { route: string }): null {
  useFocusEffect(useCallback(() => navigateToStage(route), [route]));
  return null;
}
