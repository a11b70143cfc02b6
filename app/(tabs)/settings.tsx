import type { ReactElement } from 'react';
import { ScreenLayout } from '@/components/layout/ScreenLayout';

export default function SettingsScreen(): ReactElement {
  return <ScreenLayout title="Settings" isTab />;
}
