import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState, ScrollingEmptyState } from '@/components/EmptyState';
import { FormScroll } from '@/components/FormScroll';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { screenTitles } from '@/i18n/en/navigation';
import { purchaseStrings as strings } from '@/i18n/en/purchases';
import type { FlowResult } from '@/services/purchases/purchaseFlow';
import {
  attemptPurchase,
  forgetPurchaseResult,
  sellsAdRemoval,
  useAdsRemoved,
  usePurchaseStore,
} from '@/store/purchaseStore';
import type { Tone } from '@/theme';

const TONES: Record<FlowResult, Tone> = {
  owned: 'success',
  pending: 'warning',
  unverified: 'warning',
  cancelled: 'neutral',
  none: 'neutral',
  otherAccount: 'neutral',
  failed: 'danger',
  unchecked: 'danger',
  refunded: 'danger',
  invalid: 'danger',
};

export function RemoveAdsScreen(): ReactNode {
  return (
    <Screen title={screenTitles.RemoveAds}>
      {sellsAdRemoval() ? (
        <Offer />
      ) : (
        <ScrollingEmptyState icon="sparkles-outline" title={strings.unavailable} />
      )}
    </Screen>
  );
}

function Offer(): ReactNode {
  const { purchase, busy, result } = usePurchaseStore();
  const removed = useAdsRemoved();
  useEffect(() => forgetPurchaseResult, []);

  const waiting =
    purchase?.stage === 'pending' || purchase?.stage === 'unverified' ? purchase.stage : null;
  const notice = busy ? null : (result ?? waiting);
  return (
    <FormScroll>
      <View>
        {removed ? (
          <EmptyState
            tone="success"
            icon="checkmark"
            title={strings.removed}
            hint={strings.removedHint}
          />
        ) : (
          <EmptyState icon="sparkles" title={strings.pitch} hint={strings.pitchHint} />
        )}
      </View>
      {!removed && (
        <RowGroup>
          <ListRow icon="infinite" label={strings.once} />
          <ListRow icon="tablet-portrait" label={strings.everywhere} />
          <ListRow icon="heart" label={strings.supports} />
        </RowGroup>
      )}
      {notice && <Notice tone={TONES[notice]} message={strings.results[notice]} />}
      {!removed && notice !== 'unverified' && (
        <Button
          label={strings.buy}
          busy={busy === 'buy'}
          disabled={busy === 'restore'}
          onPress={() => void attemptPurchase('buy')}
        />
      )}
      <Button
        variant="plain"
        label={strings.restore}
        busy={busy === 'restore'}
        disabled={busy === 'buy'}
        onPress={() => void attemptPurchase('restore')}
      />
    </FormScroll>
  );
}
