import { AllSizesScreen } from '../../screens/measurements/AllSizesScreen';
import { EditMeasurementsScreen } from '../../screens/measurements/EditMeasurementsScreen';
import { MeasurementHistoryScreen } from '../../screens/measurements/history/MeasurementHistoryScreen';
import { SizeCardScreen } from '../../screens/measurements/SizeCardScreen';
import { MeasureMeScreen } from '../../screens/measurements/steps/MeasureMeScreen';

export default {
  both: {
    AllSizes: { path: 'measurements', screen: () => AllSizesScreen },
    EditMeasurements: { path: 'measurements/edit', screen: () => EditMeasurementsScreen },
    MeasureMe: { path: 'measurements/measure', screen: () => MeasureMeScreen },
    MeasurementHistory: { path: 'measurements/history', screen: () => MeasurementHistoryScreen },
    SizeCard: { path: 'measurements/card', screen: () => SizeCardScreen },
  },
};
