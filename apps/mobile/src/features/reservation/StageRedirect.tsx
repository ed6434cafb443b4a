import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { navigateToStage } from './navigate-to-stage';

export function StageRedirect({ route }: { route: string }): null {
  useFocusEffect(useCallback(() => navigateToStage(route), [route]));
  return null;
}
