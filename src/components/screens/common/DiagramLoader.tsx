import { type ReactNode, useCallback } from 'react';

import { StackScreen } from './StackScreen';
import { useAsyncResult } from '../../../hooks/useAsyncResult';
import { useCanvasStore, useDiagramStore } from '../../../hooks/useStores';
import type { Diagram } from '../../../lib/diagram/diagram';
import { findQuestion } from '../../../lib/questions/questionBank';
import { Spinner } from '../../ui/Spinner';
import { NotFoundScreen } from '../fallback/NotFoundScreen';
import { ReadFailure } from '../fallback/ReadFailure';

interface DiagramLoaderProps {
  /** The id of a question or of a canvas. */
  readonly diagramId: string;
  /** Receives the diagram as it was when it was opened. */
  readonly children: (diagram: Diagram) => ReactNode;
}

export function DiagramLoader({ diagramId, children }: DiagramLoaderProps) {
  const openQuestion = useDiagramStore((state) => state.openQuestion);
  const openCanvas = useCanvasStore((state) => state.openCanvas);
  const openDiagram = useCallback(() => {
    const question = findQuestion(diagramId);
    return question ? openQuestion(question) : openCanvas(diagramId);
  }, [diagramId, openQuestion, openCanvas]);
  const result = useAsyncResult(openDiagram);

  if (result.status === 'fulfilled') {
    return result.value ? children(result.value) : <NotFoundScreen />;
  }
  return (
    <StackScreen>
      {result.status === 'pending' ? <Spinner /> : <ReadFailure onRetry={result.retry} />}
    </StackScreen>
  );
}
