import type { LegalDocument } from '@garbi/shared';
import { View } from '@tamagui/core';
import { useState, type ReactNode } from 'react';
import { useTerms } from '../../api/terms';
import { useI18n } from '../../i18n/use-i18n';
import { navigateBack } from '../../navigation/navigate';
import { Button } from '../../ui/Button';
import { QueryFallback } from '../../ui/QueryFallback';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ScreenTitle } from '../../ui/ScreenTitle';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';

const DOCUMENT_NAMES = ['termsOfUse', 'privacyNotice'] as const;
type DocumentName = (typeof DOCUMENT_NAMES)[number];

function DocumentContent({
  legalDocument,
  version,
}: {
  legalDocument: LegalDocument;
  version: string;
}): ReactNode {
  const { t } = useI18n();
  return (
    <>
      <ScreenTitle title={legalDocument.title} description={t('profile.termsVersion', { version })} />
      {legalDocument.sections.map(({ heading, paragraphs }) => (
        <View key={heading} gap="$sm" paddingBottom="$xs">
          <Text role="heading" aria-level={2} variant="button" color="$primaryText">
            {heading}
          </Text>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph}>{paragraph}</Text>
          ))}
        </View>
      ))}
      <Button variant="tonal" label={t('common.done')} onPress={navigateBack} />
    </>
  );
}

export function TermsScreen(): ReactNode {
  const { t, language } = useI18n();
  const termsQuery = useTerms(language);
  const [documentName, setDocumentName] = useState<DocumentName>('termsOfUse');
  const options = DOCUMENT_NAMES.map((name) => ({ value: name, label: t(`profile.${name}`) }));

  const header = (
    <ScreenHeader>
      <View flex={1}>
        <SegmentedControl
          label={t('profile.terms')}
          options={options}
          selectedValue={documentName}
          onSelect={setDocumentName}
        />
      </View>
    </ScreenHeader>
  );

  return (
    // The key opens each document at its top.
    <Screen key={documentName} header={header}>
      {termsQuery.data ? (
        <DocumentContent legalDocument={termsQuery.data[documentName]} version={termsQuery.data.version} />
      ) : (
        <QueryFallback query={termsQuery} placeholderHeights={[60, 150, 150, 150]} />
      )}
    </Screen>
  );
}
