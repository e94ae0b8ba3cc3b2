import { EditMeasurementsScreen } from '../../screens/measurements/EditMeasurementsScreen';

export default {
  both: {
    EditMeasurements: { path: 'measurements/edit', screen: () => EditMeasurementsScreen },
    MeasureMe: { path: 'measurements/measure', screen: () => EditMeasurementsScreen },
  },
};
