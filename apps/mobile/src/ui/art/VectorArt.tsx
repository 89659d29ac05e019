import {
  createSvgElements,
  type Drawing,
  type ElementFactory,
  type SvgTag,
  type ViewBox,
} from '@tokkun/art';
import { createElement, memo, useId, type ElementType, type ReactNode } from 'react';
import Svg, {
  ClipPath,
  Defs,
  FeGaussianBlur,
  Filter,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Stop,
} from 'react-native-svg';

const COMPONENTS: Record<SvgTag, ElementType> = {
  defs: Defs,
  g: G,
  path: Path,
  clipPath: ClipPath,
  linearGradient: LinearGradient,
  radialGradient: RadialGradient,
  stop: Stop,
  filter: Filter,
  feGaussianBlur: FeGaussianBlur,
};

const createSvgElement: ElementFactory<ReactNode> = (tag, attributes, children) =>
  createElement(COMPONENTS[tag], attributes, ...children);

interface VectorArtProps {
  drawing: Drawing;
  viewBox: ViewBox;
  /** The height follows from `viewBox`. */
  width: number;
}

export const VectorArt = memo(function VectorArt(props: VectorArtProps): ReactNode {
  const { drawing, viewBox, width } = props;
  const height = (width * viewBox[3]) / viewBox[2];
  return (
    <Svg aria-hidden width={width} height={height} viewBox={viewBox.join(' ')}>
      {createSvgElement('g', {}, createSvgElements(drawing, createSvgElement, useId()))}
    </Svg>
  );
});
