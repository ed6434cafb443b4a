import type { Insurance } from '@garbi/shared';
import Building from 'lucide-react-native/icons/building';
import FileText from 'lucide-react-native/icons/file-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useServiceConfig } from '../../api/service-config';
import { useI18n } from '../../i18n/use-i18n';
import { GroupedList } from '../../ui/GroupedList';
import { ListItem } from '../../ui/ListItem';
import { QueryFallback } from '../../ui/QueryFallback';

export function InsuranceDetails({ insurance }: { insurance: Insurance }): ReactNode {
  const { t, formatCents } = useI18n();
  const configQuery = useServiceConfig();
  if (!configQuery.data) return <QueryFallback query={configQuery} placeholderHeights={[180]} />;

  const { insurerName, insurancePolicyNumber, fullInsuranceExcessCents } = configQuery.data;
  return (
    <GroupedList>
      <ListItem
        icon={ShieldCheck}
        iconTone="primary"
        title={t(`common.insurance.${insurance}`)}
        subtitle={t(`insurance.details.${insurance}`, { excess: formatCents(fullInsuranceExcessCents) })}
      />
      {insurerName !== '' && (
        <ListItem icon={Building} title={insurerName} subtitle={t('insurance.insurer')} />
      )}
      {insurancePolicyNumber !== '' && (
        <ListItem icon={FileText} title={insurancePolicyNumber} subtitle={t('insurance.policyNumber')} />
      )}
    </GroupedList>
  );
}
