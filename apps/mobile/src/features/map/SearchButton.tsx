import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useI18n } from '../../i18n/use-i18n';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { useFloatingShadow } from '../../ui/theme/use-floating-shadow';
import { Touchable } from '../../ui/Touchable';
import { useDestination } from '../search/use-destination';

/** Opens Search, and shows the chosen destination. */
export function SearchButton(): ReactNode {
  const { t } = useI18n();
  const floatingShadow = useFloatingShadow();
  const { destination, setDestination } = useDestination();
  const label = destination
    ? t('search.destination.label', { name: destination.name })
    : t('search.placeholder');

  return (
    <Row
      flex={1}
      paddingRight="$xs"
      borderRadius="$full"
      backgroundColor="$background"
      boxShadow={floatingShadow}
    >
      <Touchable
        label={label}
        onPress={() => router.navigate('/search')}
        flex={1}
        flexDirection="row"
        alignItems="center"
        gap={10}
        minHeight="$button"
        paddingLeft={18}
        paddingRight="$sm"
      >
        <Icon icon={destination ? Flag : Search} color={destination ? 'primaryText' : 'textSecondary'} />
        <Text fontSize={16} color={destination ? '$text' : '$textSecondary'} flex={1} numberOfLines={1}>
          {destination?.name ?? label}
        </Text>
      </Touchable>
      {destination && (
        <IconButton icon={X} label={t('search.destination.clear')} onPress={() => setDestination(null)} />
      )}
    </Row>
  );
}
