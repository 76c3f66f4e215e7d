import { formatMoney } from '@evenfare/shared/format/money';
import { isOpenStatus } from '@evenfare/shared/rules/rideTransitions';
import { ActionButton, Panel, TextAction } from '../controls.tsx';
import { listRideActions } from '../listRideActions.ts';
import { updateControls, type PanelProps } from '../serverSnapshot.ts';

const RECENT_RIDE_COUNT = 2;

export function RidesPanel({ snapshot }: PanelProps) {
  const rides = snapshot.rides.filter(
    (ride, index) =>
      index < RECENT_RIDE_COUNT ||
      isOpenStatus(ride.status) ||
      ride.owingCents > 0
  );

  return (
    <Panel title="Rides">
      {rides.length === 0 && (
        <p className="muted">
          Book a ride to act as its driver or the operator.
        </p>
      )}
      {rides.map(ride => (
        <article key={ride.id}>
          <div>
            <strong>
              {ride.rider.name} to {ride.destination.label}
            </strong>
            <p className="muted">
              {[
                ride.status,
                formatMoney(
                  ride.finalFareCents ?? ride.quotedFareCents,
                  ride.currency
                ),
                ride.payment?.status,
                ride.flightNumber,
                ride.pickupNote,
              ]
                .filter(Boolean)
                .join(' · ')}
            </p>
          </div>
          {ride.status === 'arrived' && ride.pinRequired && (
            <TextAction
              label="Rider’s PIN"
              buttonLabel="Tell the driver"
              onSubmit={pin => updateControls({ pin })}
            />
          )}
          <div className="row">
            {listRideActions(snapshot, ride).map(({ label, run }) => (
              <ActionButton key={label} label={label} onPress={run} />
            ))}
          </div>
        </article>
      ))}
    </Panel>
  );
}
