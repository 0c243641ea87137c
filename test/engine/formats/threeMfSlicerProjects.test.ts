import { analyzeModelXml, CUBE_MEASUREMENTS } from '../fixtures/analyzeBytes';
import { createBox, createCube, mergeMeshes } from '../fixtures/meshes';
import { writeModelXml, writeObjectXml } from '../fixtures/threeMfFiles';

const cubeObject = writeObjectXml(1, createCube());
const largeBox = createBox([50, 50, 50], [5, 5, 5]);

function writeValues(values) {
  return Object.entries(values)
    .map(([key, value]) => `<metadata key="${key}" value="${value}"/>`)
    .join('');
}

function analyzePrusaProject(secondVolumeValues) {
  return analyzeModelXml(
    writeModelXml({
      resources: writeObjectXml(1, mergeMeshes(createCube(), largeBox)),
    }),
    {
      'Metadata/Slic3r_PE_model.config': `<config><object id="1">
      <volume firstid="0" lastid="11">${writeValues({ volume_type: 'ModelPart', extruder: 1 })}</volume>
      <volume firstid="12" lastid="23">${writeValues(secondVolumeValues)}</volume>
    </object></config>`,
      'Metadata/Slic3r_PE.config':
        '; extruder_colour = "";#0000FF\n; filament_colour = #FF0000;#00FF00\n',
    },
  );
}

function analyzeBambuProject(
  subtype,
  { secondObjectId = 2, extruder = 0 } = {},
) {
  const components = [1, secondObjectId].map(
    id => `<component p:path="/3D/Objects/parts.model" objectid="${id}"/>`,
  );
  return analyzeModelXml(
    writeModelXml({
      resources: `<object id="1"><components>${components.join('')}</components></object>`,
    }),
    {
      '3D/Objects/parts.model': writeModelXml({
        resources: cubeObject + writeObjectXml(2, largeBox),
        build: '',
      }),
      'Metadata/model_settings.config': `<config><object id="1">
      <part id="1" subtype="normal_part"/>
      <part id="${secondObjectId}" subtype="${subtype}">${writeValues({ extruder })}</part>
    </object></config>`,
      'Metadata/project_settings.config': JSON.stringify({
        default_filament_colour: [''],
        filament_colour: ['#FF0000', '#00FF00'],
      }),
    },
  );
}

describe('PrusaSlicer volumes', () => {
  it.each([
    { volume_type: 'ParameterModifier' },
    { volume_type: 'SupportBlocker' },
    { volume_type: 'SupportEnforcer' },
    { modifier: 1 },
  ])('leaves out %j', async values => {
    expect((await analyzePrusaProject(values)).measurements).toEqual(
      CUBE_MEASUREMENTS,
    );
  });

  it('marks the volume as approximate beside a negative volume', async () => {
    const { measurements } = await analyzePrusaProject({
      volume_type: 'NegativeVolume',
    });
    expect(measurements).toEqual({
      ...CUBE_MEASUREMENTS,
      isVolumeApproximate: true,
    });
  });

  it('keeps the triangles that no volume claims', async () => {
    const { measurements } = await analyzeModelXml(
      writeModelXml({ resources: cubeObject }),
      {
        'Metadata/Slic3r_PE_model.config':
          '<config><object id="1"><volume firstid="4" lastid="7"/></object></config>',
      },
    );
    expect(measurements).toEqual(CUBE_MEASUREMENTS);
  });

  it('colors each volume by its extruder, or else its filament', async () => {
    const { meshes } = await analyzePrusaProject({
      volume_type: 'ModelPart',
      extruder: 2,
    });
    expect(meshes.map(mesh => mesh.color)).toEqual([0xff0000, 0x0000ff]);
  });
});

describe('Bambu Studio parts', () => {
  it.each(['modifier_part', 'support_blocker', 'support_enforcer'])(
    'leaves out a %s',
    async subtype => {
      expect((await analyzeBambuProject(subtype)).measurements).toEqual(
        CUBE_MEASUREMENTS,
      );
    },
  );

  it('marks the volume as approximate beside a negative part', async () => {
    const { measurements } = await analyzeBambuProject('negative_part');
    expect(measurements).toEqual({
      ...CUBE_MEASUREMENTS,
      isVolumeApproximate: true,
    });
  });

  it('keeps a solid part that shares its mesh with a modifier', async () => {
    const { measurements } = await analyzeBambuProject('modifier_part', {
      secondObjectId: 1,
    });
    expect(measurements).toEqual(CUBE_MEASUREMENTS);
  });

  it('colors each part by its filament', async () => {
    const { meshes } = await analyzeBambuProject('normal_part', {
      extruder: 2,
    });
    expect(meshes.map(mesh => mesh.color)).toEqual([0xff0000, 0x00ff00]);
  });

  it('ignores the filament color of a single-color project', async () => {
    const { meshes } = await analyzeBambuProject('normal_part');
    expect(meshes.map(mesh => mesh.color)).toEqual([undefined, undefined]);
  });
});

it('leaves out a Cura support blocker', async () => {
  const setting =
    '<metadatagroup><metadata name="cura:anti_overhang_mesh">True</metadata></metadatagroup>';
  const resources =
    cubeObject +
    writeObjectXml(2, largeBox).replace('<mesh>', `${setting}<mesh>`);
  const { measurements } = await analyzeModelXml(
    writeModelXml({
      resources,
      build: '<item objectid="1"/><item objectid="2"/>',
    }),
  );
  expect(measurements.dimensionsMm).toEqual([20, 20, 20]);
});

describe('plates', () => {
  const sliceInfo = `<config><plate>${writeValues({ index: 2, prediction: 3600, weight: '12.50' })}</plate></config>`;

  function writePlate(plateNumber, name, instanceIds) {
    const instances = instanceIds.map(
      id =>
        `<model_instance>${writeValues({ object_id: 1, instance_id: id })}</model_instance>`,
    );
    return `<plate>${writeValues({ plater_id: plateNumber, plater_name: name })}${instances.join('')}</plate>`;
  }

  function analyzePlates() {
    const build = [0, 300, 330]
      .map(x => `<item objectid="1" transform="1 0 0 0 1 0 0 0 1 ${x} 0 0"/>`)
      .join('');
    return analyzeModelXml(writeModelXml({ resources: cubeObject, build }), {
      'Metadata/model_settings.config': `<config>${writePlate(1, '', [0])}${writePlate(2, 'Lids', [1, 2])}${writePlate(3, '', [])}</config>`,
      'Metadata/slice_info.config': sliceInfo,
    });
  }

  function analyzeSlicedFile() {
    return analyzeModelXml(writeModelXml({ resources: '', build: '' }), {
      'Metadata/slice_info.config': sliceInfo,
      'Metadata/plate_1.png': Uint8Array.of(1),
      'Metadata/plate_2.png': Uint8Array.of(2),
      'Metadata/plate_2.gcode': 'G28',
    });
  }

  it('assigns each copy of an object to its plate', async () => {
    const { instances } = await analyzePlates();
    expect(instances.map(instance => instance.plateNumber)).toEqual([1, 2, 2]);
  });

  it('lists the used plates with their dimensions and slicing results', async () => {
    expect((await analyzePlates()).metadata.plates).toEqual([
      {
        plateNumber: 1,
        name: null,
        dimensionsMm: [20, 20, 20],
        printTimeSeconds: null,
        slicedWeightGrams: null,
      },
      {
        plateNumber: 2,
        name: 'Lids',
        dimensionsMm: [50, 20, 20],
        printTimeSeconds: 3600,
        slicedWeightGrams: 12.5,
      },
    ]);
  });

  it('reads a sliced file without measurements', async () => {
    expect((await analyzeSlicedFile()).measurements).toMatchObject({
      dimensionsMm: null,
      volumeCm3: null,
      partCount: 0,
    });
  });

  it('takes the image of the plate that was sliced', async () => {
    expect([...(await analyzeSlicedFile()).embeddedImage]).toEqual([2]);
  });
});
