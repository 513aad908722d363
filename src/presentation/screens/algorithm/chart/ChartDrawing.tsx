import { Fragment, memo } from 'react';
import { G } from 'react-native-svg';
import { buildEdges } from './buildEdges';
import { ChartEdge } from './ChartEdge';
import { ChartNode } from './ChartNode';
import type { ChartLayout } from './layoutChart';
import { getActionAppearance, getMainAppearance } from './nodeAppearance';

/** The edges and nodes at 1×. Memoized, so that opening a sheet does not render them again. */
export const ChartDrawing = memo(function ChartDrawing({ layout }: { layout: ChartLayout }) {
  const { origin, scale, rows } = layout;
  return (
    <G transform={`translate(${origin.x} ${origin.y}) scale(${scale})`}>
      {buildEdges(layout).map((edge) => (
        <ChartEdge key={edge.linePath} edge={edge} />
      ))}
      {rows.map(({ step, main, action, centerY }) => (
        <Fragment key={step.id}>
          <ChartNode
            node={main}
            centerY={centerY}
            appearance={getMainAppearance(step)}
            testID={`node-${step.id}`}
          />
          {action && (
            <ChartNode
              node={action}
              centerY={centerY}
              appearance={getActionAppearance(step)}
              status={step.result?.status}
              testID={`action-${step.id}`}
            />
          )}
        </Fragment>
      ))}
    </G>
  );
});
