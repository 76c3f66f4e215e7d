// Prometheus metrics of this process.
import {
  collectDefaultMetrics,
  Counter,
  Gauge,
  Histogram,
  Registry,
} from 'prom-client';

export const metricsRegistry = new Registry();
collectDefaultMetrics({ register: metricsRegistry });

export const requestDurationHistogram = new Histogram({
  name: 'evenfare_http_request_duration_seconds',
  help: 'Duration of HTTP requests',
  labelNames: ['method', 'route', 'status'],
  registers: [metricsRegistry],
});

export const openSocketGauge = new Gauge({
  name: 'evenfare_open_sockets',
  help: 'WebSocket connections currently open',
  registers: [metricsRegistry],
});

export const acceptedLocationCounter = new Counter({
  name: 'evenfare_locations_accepted_total',
  help: 'Driver positions accepted from operations',
  registers: [metricsRegistry],
});

export const jobFailureCounter = new Counter({
  name: 'evenfare_job_failures_total',
  help: 'Background job runs that threw an error',
  labelNames: ['job'],
  registers: [metricsRegistry],
});
