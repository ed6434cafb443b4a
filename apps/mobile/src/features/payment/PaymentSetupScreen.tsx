import { useState, type ReactNode } from 'react';
import { useMandate, useStartMandate } from '../../api/mandate';
import { useI18n } from '../../i18n/use-i18n';
import { InlineAlert } from '../../ui/InlineAlert';
import { QueryFallback } from '../../ui/QueryFallback';
import { RequestErrorAlert } from '../../ui/RequestErrorAlert';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { MandateActions } from './MandateActions';
import { MandateOverview } from './MandateOverview';
import { MandatePageScreen } from './MandatePageScreen';

export function PaymentSetupScreen(): ReactNode {
  const { t } = useI18n();
  const mandateQuery = useMandate();
  const mandateStart = useStartMandate();
  const [isAbandoned, setIsAbandoned] = useState(false);

  function openMandatePage(): void {
    setIsAbandoned(false);
    mandateStart.mutate();
  }

  async function handleSigned(): Promise<void> {
    await mandateQuery.refetch();
    mandateStart.reset();
  }

  async function handleClose(): Promise<void> {
    mandateStart.reset();
    // The rider may have signed just before closing. React Query keeps the reference of unchanged data.
    const { data: latestMandate, isSuccess } = await mandateQuery.refetch();
    setIsAbandoned(isSuccess && latestMandate === mandateQuery.data);
  }

  if (mandateStart.data) {
    return (
      <MandatePageScreen
        key={mandateStart.data.url}
        url={mandateStart.data.url}
        onSigned={() => void handleSigned()}
        onClose={() => void handleClose()}
        onRetry={openMandatePage}
      />
    );
  }

  // A cached status could contradict the refusal that led here.
  const isCacheOutdated = mandateQuery.isFetching && !mandateQuery.isFetchedAfterMount;
  if (!mandateQuery.data || isCacheOutdated) {
    return (
      <Screen header={<ScreenHeader />}>
        <QueryFallback query={mandateQuery} placeholderHeights={[200, 90, 120]} />
      </Screen>
    );
  }

  const footer = (
    <>
      {isAbandoned && <InlineAlert tone="warning" message={t('payment.abandoned')} />}
      <RequestErrorAlert error={mandateStart.error ?? mandateQuery.error} />
      <MandateActions
        mandate={mandateQuery.data}
        isStarting={mandateStart.isPending}
        onStart={openMandatePage}
      />
    </>
  );

  return (
    <Screen header={<ScreenHeader />} footer={footer}>
      <MandateOverview mandate={mandateQuery.data} />
    </Screen>
  );
}
