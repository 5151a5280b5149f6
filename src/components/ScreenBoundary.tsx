import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { commonStrings } from '@/i18n/en/common';
import { Button } from './Button';
import { ScrollingEmptyState } from './EmptyState';

interface ScreenBoundaryProps {
  navigation?: { canGoBack: () => boolean; goBack: () => void };
  children: ReactNode;
}

/** A screen that throws shows a way back, and takes no other screen with it. */
export function ScreenBoundary({ navigation, children }: ScreenBoundaryProps): ReactNode {
  return (
    <ErrorBoundary
      fallbackRender={({ resetErrorBoundary }) => (
        <ScrollingEmptyState
          icon="bandage-outline"
          tone="danger"
          title={commonStrings.crashTitle}
          hint={commonStrings.crashHint}
          action={{ label: commonStrings.tryAgain, onPress: resetErrorBoundary }}
        >
          {navigation?.canGoBack() && (
            <Button
              variant="plain"
              label={commonStrings.back}
              onPress={() => navigation.goBack()}
            />
          )}
        </ScrollingEmptyState>
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
