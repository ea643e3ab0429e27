import {useState, type ReactElement} from 'react';
import Banner from '../../components/Banner';
import Buttons from '../../components/Buttons';
import {useFarm} from '../../contexts';
import type {ReportFilter} from '../../core/reports/report';
import {reportFileName} from '../../core/reports/reportCsv';
import {exportReport} from '../../database/sessionTable';

const ExportButtons = ({filter}: {filter: ReportFilter}): ReactElement => {
  const {database, devices} = useFarm();
  const [saved, setSaved] = useState(false);

  const send = async (how: 'saveCsv' | 'share'): Promise<void> => {
    setSaved(false);
    const sent = await devices.files[how](
      reportFileName(devices.clock.wallMs()),
      await exportReport(database, filter),
    );
    setSaved(sent && how === 'saveCsv');
  };

  return (
    <>
      <Buttons
        of={[
          {label: 'Export CSV', onPress: () => send('saveCsv')},
          {label: 'Share', kind: 'outline', onPress: () => send('share')},
        ]}
      />
      {saved && (
        <Banner
          tone="good"
          message="The report was saved."
          onDismiss={() => setSaved(false)}
        />
      )}
    </>
  );
};

export default ExportButtons;
