import type { ReactElement } from 'react';
import { Glow } from '../artwork/effects';
import { LOTUS_PETALS, LotusLeaves, LotusPetal } from '../artwork/Lotus';
import { Layer, type AnimationProps } from './Layer';
import { Ripple, RisingParticles } from './particles';

const PART_SIZE = 270;

/** A bud rises from rippling water and opens, outer petals first. */
export function LotusAnimation({ progress }: AnimationProps): ReactElement {
  return (
    <>
      <Layer progress={progress} opacity={{ 10: 0, 50: 1, 84: 1, 100: 0 }}>
        <Glow size={320} color="#d98bff" />
      </Layer>
      <Layer progress={progress} y={72} scaleY={0.26} scaleX={1.15}>
        {[2, 24, 46].map(startPercent => (
          <Ripple
            key={startPercent}
            progress={progress}
            startPercent={startPercent}
            color="#9ff0ff"
          />
        ))}
      </Layer>
      <RisingParticles progress={progress} startPercent={28} count={9} color="#ffe9a8" />
      <Layer
        progress={progress}
        opacity={{ 0: 0, 10: 1, 88: 1, 100: 0 }}
        y={{ 0: 80, 22: 60 }}
        scale={{ 0: 0.3, 24: 0.9, 60: 1 }}
      >
        <Layer progress={progress} scaleX={{ 4: 0.3, 30: 1 }}>
          <LotusLeaves size={PART_SIZE} />
        </Layer>
        {LOTUS_PETALS.map(petal => {
          const startPercent = 30 - Math.abs(petal.angle) / 5;
          return (
            <Layer
              key={petal.angle}
              progress={progress}
              rotation={{
                [startPercent]: 0,
                [startPercent + 26]: petal.angle * 1.08,
                72: petal.angle,
              }}
            >
              <LotusPetal size={PART_SIZE} {...petal} />
            </Layer>
          );
        })}
      </Layer>
    </>
  );
}
