import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/common/ActionButton';
import { MessageScreen } from '../../components/common/MessageScreen';
import { SafeSides } from '../../components/common/SafeSides';
import { brand } from '../../theme/colors';

export function FaultScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <SafeSides>
      <MessageScreen
        icon="warning-outline"
        color={brand.red}
        title={t('fault.title')}
        text={t('fault.text')}
      >
        <ActionButton label={t('common.tryAgain')} onPress={resetErrorBoundary} />
      </MessageScreen>
    </SafeSides>
  );
}
