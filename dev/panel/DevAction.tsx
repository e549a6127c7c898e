import { useState, type ReactElement } from 'react';
import { Button, Text, VStack } from '@/components/ui';
import type { DevServices } from '../createDevServices';

export interface DevSectionProps {
  services: DevServices;
  /** The signed-in account. */
  uid: string;
}

/** A button that runs `action` and shows the string that it returns, or its error. */
export function DevAction({
  label,
  action,
}: {
  label: string;
  action: () => unknown;
}): ReactElement {
  const [isRunning, setIsRunning] = useState(false);
  const [output, setOutput] = useState('');

  async function runAction(): Promise<void> {
    setIsRunning(true);
    try {
      const result = await action();
      setOutput(typeof result === 'string' ? result : '');
    } catch (error) {
      setOutput(String(error));
    }
    setIsRunning(false);
  }

  return (
    <VStack gap="xs">
      <Button isCompact variant="tinted" label={label} isLoading={isRunning} onPress={runAction} />
      {output !== '' && (
        <Text selectable variant="caption" tone="secondary">
          {output}
        </Text>
      )}
    </VStack>
  );
}
