import type { Gift } from '@afterglow/contract/coins';
import type { ComponentType } from 'react';
import { i18n } from '#shared/i18n';
import { ButterflyAnimation } from './animations/ButterflyAnimation';
import { CometAnimation } from './animations/CometAnimation';
import { CrownAnimation } from './animations/CrownAnimation';
import { HeartAnimation } from './animations/HeartAnimation';
import { LanternAnimation } from './animations/LanternAnimation';
import type { AnimationProps } from './animations/Layer';
import { LotusAnimation } from './animations/LotusAnimation';
import { RocketAnimation } from './animations/RocketAnimation';
import { SparkAnimation } from './animations/SparkAnimation';
import type { ArtworkProps } from './artwork/Artwork';
import { Butterfly } from './artwork/Butterfly';
import { Comet } from './artwork/Comet';
import { Crown } from './artwork/Crown';
import { Heart } from './artwork/Heart';
import { Lantern } from './artwork/Lantern';
import { Lotus } from './artwork/Lotus';
import { Rocket } from './artwork/Rocket';
import { Spark } from './artwork/Spark';

interface GiftDesign {
  Artwork: ComponentType<ArtworkProps>;
  Animation: ComponentType<AnimationProps>;
  durationMs: number;
}

const GIFT_DESIGNS = {
  spark: { Artwork: Spark, Animation: SparkAnimation, durationMs: 2000 },
  heart: { Artwork: Heart, Animation: HeartAnimation, durationMs: 2600 },
  lotus: { Artwork: Lotus, Animation: LotusAnimation, durationMs: 3200 },
  butterfly: { Artwork: Butterfly, Animation: ButterflyAnimation, durationMs: 3600 },
  comet: { Artwork: Comet, Animation: CometAnimation, durationMs: 3600 },
  lantern: { Artwork: Lantern, Animation: LanternAnimation, durationMs: 4400 },
  rocket: { Artwork: Rocket, Animation: RocketAnimation, durationMs: 4400 },
  crown: { Artwork: Crown, Animation: CrownAnimation, durationMs: 4800 },
} satisfies Record<string, GiftDesign>;

function hasDesign(animationKey: string): animationKey is keyof typeof GIFT_DESIGNS {
  return animationKey in GIFT_DESIGNS;
}

/** A gift that is newer than this version of the app is drawn as a spark. */
export function getGiftDesign({ animationKey }: Gift): GiftDesign {
  return hasDesign(animationKey) ? GIFT_DESIGNS[animationKey] : GIFT_DESIGNS.spark;
}

export function getGiftName({ animationKey, name }: Gift): string {
  return hasDesign(animationKey) ? i18n.t(`coins:giftNames.${animationKey}`) : name;
}
