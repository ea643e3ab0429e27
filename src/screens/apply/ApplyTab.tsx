import {useFocusEffect} from '@react-navigation/native';
import {useCallback, type ReactElement} from 'react';
import {useFarm} from '../../contexts';
import IdleApply from './IdleApply';
import OpenSession from './OpenSession';
import {useRecording} from './useRecording';

const ApplyTab = (): ReactElement => {
  const {recorder} = useFarm();
  useFocusEffect(useCallback(() => recorder.onScreen(), [recorder]));
  const open = useRecording(({view: {session, tanks}}) => ({
    id: session.id,
    fieldId: session.fieldId,
    equipmentId: session.equipmentId,
    productIds: tanks.map(tank => tank.assignment.productId),
  }));
  return open ? <OpenSession key={open.id} session={open} /> : <IdleApply />;
};

export default ApplyTab;
