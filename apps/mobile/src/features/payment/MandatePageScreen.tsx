import { View } from '@tamagui/core';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useI18n } from '../../i18n/use-i18n';
import { useBackHandler } from '../../navigation/use-back-handler';
import { useServices } from '../../runtime/runtime-context';
import { Chip } from '../../ui/Chip';
import { LoadingPlaceholder } from '../../ui/LoadingPlaceholder';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { StatusMessage } from '../../ui/StatusMessage';

const styles = StyleSheet.create({ container: { flex: 1 } });

interface MandatePageScreenProps {
  url: string;
  onSigned: () => void;
  onClose: () => void;
  onRetry: () => void;
}

export function MandatePageScreen({ url, onSigned, onClose, onRetry }: MandatePageScreenProps): ReactNode {
  const { t } = useI18n();
  const { MandateWebView } = useServices();
  const bottomInset = useSafeAreaInsets().bottom;
  const [hasLoaded, setHasLoaded] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  useBackHandler(true, onClose);

  const header = (
    <ScreenHeader onBack={onClose}>
      <Chip icon={Lock} label={t('payment.page.title')} />
    </ScreenHeader>
  );

  if (hasFailed) {
    return (
      <Screen header={header}>
        <StatusMessage
          icon={CloudAlert}
          tone="error"
          title={t('payment.page.loadFailed')}
          message={t('payment.page.loadFailedMessage')}
          action={{ label: t('common.retry'), onPress: onRetry }}
        />
      </Screen>
    );
  }

  return (
    // The iOS web view makes room for the keyboard by itself.
    <KeyboardAvoidingView behavior="padding" enabled={Platform.OS === 'android'} style={styles.container}>
      <Screen header={header} isScrollable={false}>
        <View flex={1} paddingBottom={bottomInset}>
          <MandateWebView
            url={url}
            onLoad={() => setHasLoaded(true)}
            onSigned={onSigned}
            onLoadError={() => setHasFailed(true)}
          />
        </View>
        {!hasLoaded && (
          <View position="absolute" inset={0} padding="$lg" backgroundColor="$background">
            <LoadingPlaceholder blockHeights={[64, 140, 72, 72]} />
          </View>
        )}
      </Screen>
    </KeyboardAvoidingView>
  );
}
