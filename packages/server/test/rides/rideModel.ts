// A reference model of one ride. It shares no code with the server, and it
// advances second by second instead of computing deadlines. Times are seconds
// since the booking. Each action returns an error code, or undefined on success.

const FINISHED_STATUSES = ['completed', 'cancelled', 'no_driver'];

export class RideModel {
  nowS = 0;
  driverId = null;
  promisedS = null;
  isLate = false;
  finalFareCents = null;
  matchingEndS = 300;

  constructor({ pickupS, fareCents }) {
    this.pickupS = pickupS;
    this.fareCents = fareCents;
    this.status = pickupS === null ? 'matching' : 'scheduled';
  }

  get isFinished() {
    return FINISHED_STATUSES.includes(this.status);
  }

  get isEditable() {
    return this.status === 'scheduled' && this.pickupS - this.nowS >= 3600;
  }

  /** null when cancelling is refused. */
  get feeCents() {
    if (this.isFinished || this.status === 'in_trip') return null;
    if (this.isLate || this.status === 'matching') return 0;
    if (this.driverId && this.nowS - this.assignedS <= 120) return 0;
    return this.isEditable ? 0 : 500;
  }

  finishRide(status, finalFareCents) {
    Object.assign(this, { status, finalFareCents });
  }

  checkLateness(arrivalS) {
    const targetS = this.pickupS ?? this.promisedS;
    const isAwaited = ['matching', 'driver_assigned'].includes(this.status);
    this.isLate ||= isAwaited && targetS !== null && arrivalS > targetS + 300;
  }

  advanceClock(seconds) {
    for (let elapsedS = 0; elapsedS < seconds; elapsedS += 1) {
      this.nowS += 1;
      if (this.status === 'scheduled' && this.nowS === this.pickupS - 1200) {
        this.status = 'matching';
        this.matchingEndS = this.pickupS;
      }
      if (this.status === 'matching' && this.nowS === this.matchingEndS) {
        this.finishRide('no_driver', 0);
      }
      if (
        !this.isFinished &&
        this.driverId &&
        this.nowS === this.driverSeenS + 10_800
      ) {
        this.finishRide('cancelled', 0);
      }
      this.checkLateness(this.nowS);
    }
  }

  cancelRide(maxFeeCents) {
    if (this.isCancelledByRider) return undefined;
    if (this.feeCents === null) return 'invalid_state';
    if (maxFeeCents !== null && this.feeCents > maxFeeCents)
      return 'fee_changed';
    this.isCancelledByRider = true;
    return this.finishRide('cancelled', this.feeCents);
  }

  changeTime(leadS) {
    if (this.nowS + leadS === this.pickupS) return undefined;
    if (this.isFinished || this.pickupS === null) return 'invalid_state';
    if (!this.isEditable) return 'edit_closed';
    if (leadS < 1800) return 'schedule_window';
    this.pickupS = this.nowS + leadS;
    return undefined;
  }

  changeRoute(fareCents) {
    if (this.isFinished) return 'invalid_state';
    if (this.pickupS !== null && !this.driverId && !this.isEditable)
      return 'edit_closed';
    this.fareCents = fareCents;
    return undefined;
  }

  reportLocation(driverId, etaS) {
    if (this.isFinished || driverId !== this.driverId) return;
    this.driverSeenS = this.nowS;
    this.promisedS ??= this.nowS + etaS;
    this.checkLateness(this.nowS + etaS);
  }

  isEventAllowed(type, driverId) {
    const status = driverId === this.driverId ? this.status : null;
    switch (type) {
      case 'assigned':
        return this.status === 'matching';
      case 'late':
        return this.feeCents !== null;
      case 'cancelled':
        return !this.isFinished;
      case 'unassigned':
        return status === 'driver_assigned' || status === 'arrived';
      case 'arrived':
        return status === 'driver_assigned';
      case 'started':
        return status === 'arrived';
      case 'completed':
        return status === 'in_trip';
      case 'no_show':
        return status === 'arrived' && this.nowS >= this.waitEndS;
    }
  }

  applyEvent(type, driverId) {
    if (!this.isEventAllowed(type, driverId)) return 'invalid_state';
    const { nowS, pickupS } = this;
    const changeByType = {
      assigned: {
        status: 'driver_assigned',
        driverId,
        assignedS: nowS,
        driverSeenS: nowS,
      },
      unassigned: {
        status: 'matching',
        driverId: null,
        promisedS: null,
        matchingEndS: Math.max(nowS + 300, pickupS ?? 0),
      },
      arrived: {
        status: 'arrived',
        driverSeenS: nowS,
        waitEndS: pickupS === null ? nowS + 300 : Math.max(nowS, pickupS) + 900,
      },
      started: { status: 'in_trip', driverSeenS: nowS },
      completed: { status: 'completed', finalFareCents: this.fareCents },
      no_show: { status: 'cancelled', finalFareCents: this.feeCents },
      cancelled: { status: 'cancelled', finalFareCents: 0 },
      late: { isLate: true },
    };
    Object.assign(this, changeByType[type]);
    return undefined;
  }
}
