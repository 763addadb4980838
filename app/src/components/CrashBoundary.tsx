import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, type PropsWithChildren } from 'react';
import { t } from '@/localization';
import { reportError } from '@/utils/crash-reports';
import { Button } from './Button';
import { EmptyState } from './States';

export class CrashBoundary extends Component<
  PropsWithChildren,
  { crashed: boolean }
> {
  state = { crashed: false };

  static getDerivedStateFromError = () => ({ crashed: true });

  componentDidCatch(error: Error) {
    reportError(error);
  }

  render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <EmptyState
        icon={CircleAlert}
        tone="danger"
        title={t('common.crashed.title')}
        message={t('common.crashed.message')}
      >
        <Button
          label={t('common.crashed.restart')}
          onPress={() => this.setState({ crashed: false })}
        />
      </EmptyState>
    );
  }
}
