import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { DrawingArea } from './area/DrawingArea';
import { PromptPanel } from './bars/PromptPanel';
import { ToolTray } from './bars/ToolTray';
import { TopBar } from './bars/TopBar';
import { ConstructionContext } from './constructionContext';
import { ConstructionDialog, type ConstructionDialogType } from './ConstructionDialog';
import { PhoneLandscapeLayout } from './layouts/PhoneLandscapeLayout';
import { PortraitLayout } from './layouts/PortraitLayout';
import { TabletLandscapeLayout } from './layouts/TabletLandscapeLayout';
import { CurrentBanner } from './messages/CurrentBanner';
import { OptionsBar } from './options/OptionsBar';
import { useLayoutMode } from './useLayoutMode';
import { useAppStores, useDiagramStore } from '../../../hooks/useStores';
import type { Diagram } from '../../../lib/diagram/diagram';
import { findQuestion } from '../../../lib/questions/questionBank';
import { isGestureActive } from '../../../lib/tools/toolState';
import { announceMessage } from '../../../platform/announceMessage';
import { playHaptic } from '../../../platform/haptics';
import { i18n } from '../../../platform/i18n';
import {
  type ConstructionListeners,
  createConstructionStore,
} from '../../../stores/constructionStore';
import { CurrentToast } from '../common/CurrentToast';
import { describeElement } from '../common/describeElements';
import { DiagramLoader } from '../common/DiagramLoader';

const LAYOUTS = {
  portrait: PortraitLayout,
  tabletLandscape: TabletLandscapeLayout,
  phoneLandscape: PhoneLandscapeLayout,
};

const LISTENERS: ConstructionListeners = {
  onHaptic: playHaptic,
  onElementAdded: (element) =>
    announceMessage(i18n.t('elements.added', { element: describeElement(element) })),
};

function Construction({ diagram }: { readonly diagram: Diagram }) {
  const appStores = useAppStores();
  const [store] = useState(() => createConstructionStore(diagram, appStores, LISTENERS));
  const [dialogType, setDialogType] = useState<ConstructionDialogType | null>(null);
  const question = findQuestion(diagram.id);
  const Layout = LAYOUTS[useLayoutMode()];

  const closeDiagram = useDiagramStore((state) => state.closeDiagram);
  useFocusEffect(
    useCallback(() => {
      store.getState().syncElements();
      return () => closeDiagram(diagram.id);
    }, [store, closeDiagram, diagram.id]),
  );

  function openDialog(type: ConstructionDialogType) {
    if (!isGestureActive(store.getState().toolState)) setDialogType(type);
  }

  return (
    <ConstructionContext value={store}>
      <Layout
        topBar={<TopBar diagramId={diagram.id} question={question} onOpenDialog={openDialog} />}
        prompt={question && <PromptPanel prompt={question.prompt} />}
        messages={
          <>
            <CurrentBanner question={question} />
            <CurrentToast />
          </>
        }
        drawingArea={<DrawingArea />}
        options={<OptionsBar onOpenDialog={openDialog} />}
        tray={<ToolTray />}
      />
      {dialogType && (
        <ConstructionDialog type={dialogType} diagram={diagram} onChange={setDialogType} />
      )}
    </ConstructionContext>
  );
}

export function ConstructionScreen({ diagramId }: { readonly diagramId: string }) {
  return (
    <DiagramLoader diagramId={diagramId}>
      {(diagram) => <Construction diagram={diagram} />}
    </DiagramLoader>
  );
}
