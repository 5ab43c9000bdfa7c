import { isAbsence } from '@muster/domain/attendance/absences';
import { REQUEST_KINDS } from '@muster/domain/requests/kinds';
import { totalDays } from '@muster/domain/requests/ledger';
import { say, t } from '@muster/domain/words';
import { useCallback } from 'react';
import Comments from '../../components/comments/Comments';
import Columns from '../../components/common/Columns';
import RecordScreen from '../../components/common/RecordScreen';
import DecisionBar from '../../components/requests/DecisionBar';
import DecisionHelp from '../../components/requests/DecisionHelp';
import RequestDetails, { RequestHead } from '../../components/requests/RequestDetails';
import RequestMoves from '../../components/requests/RequestMoves';
import RouteCard from '../../components/requests/RouteCard';
import { useMe, useMember } from '../../hooks/directory/usePeople';
import { useDaysTaken } from '../../hooks/requests/useDaysTaken';
import { useFetched } from '../../hooks/useFetched';
import { useIsWide } from '../../hooks/useIsWide';
import { useRecord } from '../../hooks/useRecord';
import { fetchBackground } from '../../services/requests/requests';

function RequestBody({ live, isMineToDecide, decision }) {
  const request = live.row;
  const isWide = useIsWide();
  const hasDays = isAbsence(request) || Boolean(REQUEST_KINDS[request.kind].shortens);
  const taken = useDaysTaken(useMember(request.memberId), hasDays ? request.fields : {});
  const isHelped = isMineToDecide && (isAbsence(request) || request.kind === 'expense');
  // Someone who may not read the requester's rota gets the days from the server.
  const askedId = (isHelped || (hasDays && !taken && !request.outbox)) && request.id;
  const background = useFetched(
    useCallback(async () => askedId && fetchBackground(askedId), [askedId]),
  );

  const help = isHelped && <DecisionHelp background={background} currency={request.currency} />;
  return (
    <>
      <RequestHead request={request} />
      <Columns
        second={
          <>
            <RouteCard request={request} />
            {isWide && help}
            <Comments parentType="request" live={live} />
          </>
        }
      >
        <RequestDetails
          request={request}
          days={taken ? totalDays(taken) : background.value?.days}
        />
        {!isWide && help}
        {!isWide && decision}
        <RequestMoves request={request} />
      </Columns>
    </>
  );
}

export default function RequestScreen({ requestId }) {
  const me = useMe();
  const isWide = useIsWide();
  const live = useRecord('requests', requestId);
  const { kind, status, approverId, clientId, history, outbox } = live.row ?? {};
  const isMineToDecide = status === 'pending' && approverId === me.id && !outbox;
  const decision = Boolean(history) && <DecisionBar request={live.row} isOpen={isMineToDecide} />;

  return (
    <RecordScreen
      title={say(REQUEST_KINDS[kind]?.label) ?? t('Request')}
      live={live}
      sharedFrom="requests"
      footer={() => isWide && decision}
    >
      {() => (
        <RequestBody
          key={clientId}
          live={live}
          isMineToDecide={isMineToDecide}
          decision={decision}
        />
      )}
    </RecordScreen>
  );
}
