import { View } from '@tamagui/core';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useExportData } from '../../api/account';
import { useI18n } from '../../i18n/use-i18n';
import { ListItem } from '../../ui/ListItem';
import { RequestErrorAlert } from '../../ui/RequestErrorAlert';
import { useColors } from '../../ui/theme/use-colors';

export function ExportDataItem(): ReactNode {
  const { t } = useI18n();
  const { primary } = useColors();
  const { mutate: exportData, isPending, error } = useExportData();

  function handlePress(): void {
    if (!isPending) exportData();
  }

  return (
    <View>
      <ListItem
        icon={Download}
        title={t('profile.exportData')}
        trailing={isPending && <ActivityIndicator aria-label={t('common.loading')} color={primary} />}
        onPress={handlePress}
      />
      {error && (
        <View paddingHorizontal={14} paddingBottom={14}>
          <RequestErrorAlert error={error} />
        </View>
      )}
    </View>
  );
}
