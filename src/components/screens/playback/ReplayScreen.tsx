import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { StepPlayer } from './StepPlayer';
import type { Diagram } from '../../../lib/diagram/diagram';
import { createReplayScript } from '../../../lib/playback/createReplayScript';
import { createTimeline } from '../../../lib/playback/timeline';
import { CompassIllustration } from '../../drawing/CompassIllustration';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { describeElement } from '../common/describeElements';
import { DiagramLoader } from '../common/DiagramLoader';
import { closeScreen } from '../common/navigation';
import { StackScreen } from '../common/StackScreen';

function Replay({ diagram: { name, elements } }: { readonly diagram: Diagram }) {
  const { t } = useTranslation();
  const timeline = useMemo(
    () => createTimeline(createReplayScript(elements, describeElement)),
    [elements],
  );

  if (timeline.steps.length === 0) {
    return (
      <StackScreen title={t('construction.replay')}>
        <EmptyState
          illustration={<CompassIllustration />}
          title={t('playback.emptyTitle')}
          message={t('playback.emptyMessage')}
        >
          <Button label={t('playback.startDrawing')} onPress={closeScreen} />
        </EmptyState>
      </StackScreen>
    );
  }
  return (
    <StepPlayer
      caption={t('construction.replay')}
      title={name}
      timeline={timeline}
      exitLabel={t('playback.done')}
      onExit={closeScreen}
    />
  );
}

export function ReplayScreen({ diagramId }: { readonly diagramId: string }) {
  return (
    <DiagramLoader diagramId={diagramId}>{(diagram) => <Replay diagram={diagram} />}</DiagramLoader>
  );
}
