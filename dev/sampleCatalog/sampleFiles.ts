import {
  writeObj,
  writePly,
  writeSlicerProject,
  writeStl,
  writeThreeMf,
} from './fileWriters';
import * as fasteners from './models/fasteners';
import * as home from './models/home';
import * as printerParts from './models/printerParts';
import * as toys from './models/toys';
import * as workshop from './models/workshop';

export interface SampleFile {
  /** The first directory names the library. */
  path: string;
  bytes: Uint8Array;
}

const FILAMENT = {
  coral: '#F0705A',
  yellow: '#F5C044',
  teal: '#3FB8AF',
  blue: '#5590E0',
  white: '#ECE8DF',
  slate: '#77828F',
};

function writePlanetaryGears(): Uint8Array {
  const { sun, planets, ring } = toys.createPlanetaryGears();
  return writeThreeMf([
    { solid: sun, color: FILAMENT.yellow },
    ...planets.map(solid => ({ solid, color: FILAMENT.coral })),
    { solid: ring, color: FILAMENT.slate },
  ]);
}

function writeBoltAndNut(): Uint8Array {
  return writeThreeMf([
    { solid: fasteners.createBolt(), color: FILAMENT.blue },
    {
      solid: fasteners.createNut().translate(38, 4, 0),
      color: FILAMENT.yellow,
    },
    {
      solid: fasteners.createWasher().translate(8, -37, 0),
      color: FILAMENT.white,
    },
  ]);
}

function writePlanter(): Uint8Array {
  return writeThreeMf([
    { solid: home.createFacetedPlanter(), color: FILAMENT.teal },
    { solid: home.createSaucer(), color: FILAMENT.white },
  ]);
}

function writeStackingToy(): Uint8Array {
  const rings = [
    {
      solid: toys.createStackingRing(32).translate(-36, 30, 0),
      color: FILAMENT.coral,
    },
    {
      solid: toys.createStackingRing(27).translate(43, 34, 0),
      color: FILAMENT.yellow,
    },
    {
      solid: toys.createStackingRing(22).translate(34, -35, 0),
      color: FILAMENT.teal,
    },
    {
      solid: toys.createStackingRing(17).translate(-26, -39, 0),
      color: FILAMENT.blue,
    },
  ];
  const post = {
    solid: toys.createStackingPost().translate(220, 0, 0),
    color: FILAMENT.white,
  };
  return writeSlicerProject([
    { name: 'Rings', parts: rings, printTimeSeconds: 8700, weightGrams: 58.4 },
    { name: 'Post', parts: [post], printTimeSeconds: 5160, weightGrams: 31.2 },
  ]);
}

/** Generates the same files on every call. */
export async function generateSampleFiles(): Promise<SampleFile[]> {
  const bytesByPath = {
    'Printer parts/Spur gear.stl': writeStl(printerParts.createSpurGear()),
    'Printer parts/Herringbone gear.stl': writeStl(
      printerParts.createHerringboneGear(),
    ),
    'Printer parts/Threaded knob.stl': writeStl(fasteners.createThreadedKnob()),
    'Printer parts/Fan grill.stl': writeStl(printerParts.createFanGrill()),
    'Printer parts/Impeller.stl': writeStl(printerParts.createImpeller()),
    'Printer parts/Calibration cube.stl': writeStl(
      printerParts.createCalibrationCube(),
    ),
    'Workshop/Shelf bracket.stl': writeStl(workshop.createShelfBracket()),
    'Workshop/Wall hook.stl': writeStl(workshop.createWallHook()),
    'Workshop/Parts bin.stl': writeStl(workshop.createPartsBin()),
    'Workshop/Hex bit holder.stl': writeStl(workshop.createBitHolder()),
    'Workshop/Wrench.stl': writeStl(workshop.createWrench()),
    'Workshop/Bolt and nut.3mf': writeBoltAndNut(),
    'Workshop/Funnel.obj': writeObj(workshop.createFunnel()),
    'Home/Twisted vase.stl': writeStl(home.createTwistedVase()),
    'Home/Faceted planter.3mf': writePlanter(),
    'Home/Phone stand.stl': writeStl(home.createPhoneStand()),
    'Home/Honeycomb coaster.stl': writeStl(home.createCoaster()),
    'Home/Mountain relief.ply': writePly(home.createMountainRelief()),
    'Toys and games/Rocket.stl': writeStl(toys.createRocket()),
    'Toys and games/Planetary gears.3mf': writePlanetaryGears(),
    'Toys and games/Stacking rings.3mf': writeStackingToy(),
    'Toys and games/Chess set/Pawn.stl': writeStl(toys.createPawn()),
    'Toys and games/Chess set/Rook.stl': writeStl(toys.createRook()),
    'Toys and games/Chess set/Queen.stl': writeStl(toys.createQueen()),
  };
  return Object.entries(bytesByPath).map(([path, bytes]) => ({ path, bytes }));
}
