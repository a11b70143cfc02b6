import type { ReactElement } from 'react';
import { RecentInspections } from '@/components/history/RecentInspections';
import { SaveFailureNotice } from '@/components/history/SaveFailureNotice';
import { PasteButton } from '@/components/home/PasteButton';
import { ValueInput } from '@/components/home/ValueInput';
import { SourceButtons } from '@/components/inputs/SourceButtons';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { ScrollContent } from '@/components/layout/ScrollContent';

export default function HomeScreen(): ReactElement {
  return (
    <ScreenLayout title="Legible" isTab>
      <ScrollContent>
        <PasteButton />
        <ValueInput />
        <SourceButtons />
        <SaveFailureNotice />
        <RecentInspections />
      </ScrollContent>
    </ScreenLayout>
  );
}
