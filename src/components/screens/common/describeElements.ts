import type { ElementList } from '../../../lib/diagram/diagram';
import {
  type DiagramElement,
  getGivenElements,
  getShape,
  getUserElements,
} from '../../../lib/diagram/element';
import { getSegmentLength, getSweepDeg } from '../../../lib/geometry/shape';
import { formatMeasure, formatWholeDegrees } from '../../../lib/text/format';
import { i18n } from '../../../platform/i18n';

const ELEMENT_TYPES = ['segment', 'arc', 'circle', 'point'] as const;

export function describeElement(element: DiagramElement): string {
  const shape = getShape(element);
  switch (shape.type) {
    case 'point':
      return element.label
        ? i18n.t('elements.namedPoint', { label: element.label })
        : i18n.t('elements.point');
    case 'segment':
      return i18n.t('elements.segment', { length: formatMeasure(getSegmentLength(shape)) });
    case 'circle':
      return i18n.t('elements.circle', { radius: formatMeasure(shape.radius) });
    case 'arc':
      return i18n.t('elements.arc', {
        radius: formatMeasure(shape.radius),
        sweep: formatWholeDegrees(getSweepDeg(shape)),
      });
  }
}

/** Lists how many there are of each type, then the names of the points. */
function describeCounts(elements: ElementList): string {
  if (elements.length === 0) return i18n.t('elements.nothing');
  const counts = ELEMENT_TYPES.flatMap((type) => {
    const count = elements.filter((element) => element.type === type).length;
    return count > 0 ? i18n.t(`elements.count.${type}`, { count }) : [];
  });
  return [...counts, ...elements.flatMap((element) => element.label ?? [])].join(', ');
}

/** Summarises the plane for a screen reader. */
export function describeDiagram(elements: ElementList): string {
  const givenElements = getGivenElements(elements);
  const drawn = describeCounts(getUserElements(elements));
  return givenElements.length > 0
    ? i18n.t('elements.summary', { given: describeCounts(givenElements), drawn })
    : i18n.t('elements.canvasSummary', { drawn });
}
