import type {AssetType} from '@permea/domain';
import type {ComponentType} from 'react';
import type {ArtProps} from './ArtCanvas';
import {LevelControllerArt} from './LevelControllerArt';
import {RoSystemArt} from './RoSystemArt';
import {SkidArt} from './SkidArt';
import {VesselArt} from './VesselArt';
import {WaterDispenserArt} from './WaterDispenserArt';

const ART_BY_TYPE: Record<AssetType, ComponentType<ArtProps>> = {
  ro_system: RoSystemArt,
  water_dispenser: WaterDispenserArt,
  vessel: VesselArt,
  skid: SkidArt,
  level_controller: LevelControllerArt,
};

type Props = ArtProps & {type: AssetType};

export function AssetArt({type, size}: Props) {
  const Art = ART_BY_TYPE[type];
  return <Art size={size} />;
}
