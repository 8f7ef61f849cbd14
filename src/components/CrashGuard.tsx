import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';
import { currentWording } from '../shared/useWording';
import { Screen } from './Screen';
import { Button } from './ui/Button';
import { EmptyState } from './ui/EmptyState';

/** Keeps an error inside the screen that threw it, with Back or the tabs still there. */
export class CrashGuard extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    const { t } = currentWording();
    return (
      <Screen title={t('common.appName')}>
        <EmptyState
          icon={TriangleAlert}
          title={t('common.crashTitle')}
          message={t('common.crashBody')}
        >
          <Button
            kind="main"
            label={t('common.retry')}
            onPress={() => this.setState({ crashed: false })}
          />
        </EmptyState>
      </Screen>
    );
  }
}
