import type { ReactNode } from 'react';

import { useIsOffline } from '../api/connectivity';
import { maxFontScales } from '../theme';
import { Button, type ButtonProps } from './Button';
import { Text } from './Text';

export function OfflineExplanation({ text }: { text: string }): ReactNode {
  return (
    useIsOffline() && (
      <Text variant="notice" color="warning" align="center" maxFontSizeMultiplier={maxFontScales.fixed}>
        {text}
      </Text>
    )
  );
}

export interface OnlineButtonProps extends ButtonProps {
  offlineMessage: string;
}

/** A button that is disabled, and says why, while the API is unreachable. */
export function OnlineButton({ offlineMessage, isDisabled = false, ...props }: OnlineButtonProps): ReactNode {
  const isOffline = useIsOffline();
  return (
    <>
      <OfflineExplanation text={offlineMessage} />
      <Button isDisabled={isDisabled || isOffline} {...props} />
    </>
  );
}
