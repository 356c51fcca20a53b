// A red settings row whose action runs after confirmation.

import { useState } from 'react';
import { palette } from '../../theme';
import { DestructiveDialog } from '../feedback/DestructiveDialog';
import { SettingRow } from './SettingRow';

interface DestructiveRowProps {
  icon: string;
  label: string;
  question: string;
  explanation: string;
  onConfirm(): Promise<unknown>;
}

export function DestructiveRow({
  icon,
  label,
  question,
  explanation,
  onConfirm,
}: DestructiveRowProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <SettingRow
        icon={icon}
        color={palette.deepRed}
        title={label}
        titleColor="error"
        hasChevron={false}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <DestructiveDialog
          title={question}
          text={explanation}
          confirmLabel={label}
          onConfirm={onConfirm}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
