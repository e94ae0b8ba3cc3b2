import { useNavigation } from '@react-navigation/native';
import { ProjectList } from '../../projects/ProjectList';

export function StaffProjectList() {
  const navigation = useNavigation();
  const action = { label: 'Add a project', onPress: () => navigation.navigate('EditProject') };
  return <ProjectList empty={{ message: "A project is one client's job, and holds its shoots.", action }} />;
}
