// Asks a signed-in driver once, before the first drive, whether to share speeds.

import { useState, type ReactNode } from 'react';
import { SharingConsentCard } from '../../components/account/SharingConsentCard';
import { selectNeedsSharingConsent } from '../../store/account/sessionSlice';
import { useAppStore } from '../useStore';

interface SharingConsent {
  /** Runs `action` now, or after the driver has given either answer. */
  runAfterConsent(action: () => void): void;
  /** The calling screen renders it. */
  consentCard: ReactNode;
}

export function useSharingConsent(): SharingConsent {
  const store = useAppStore();
  const [pending, setPending] = useState<{ action(): void } | null>(null);
  return {
    runAfterConsent(action) {
      if (selectNeedsSharingConsent(store.getState())) setPending({ action });
      else action();
    },
    consentCard: pending && (
      <SharingConsentCard
        onAnswered={() => {
          setPending(null);
          pending.action();
        }}
      />
    ),
  };
}
