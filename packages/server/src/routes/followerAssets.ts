// Serves the follower page's scripts and fonts.
import { Router } from 'express';

export function createFollowerAssetsRouter(): Router {
  return Router();
}
