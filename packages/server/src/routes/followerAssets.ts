// Serves the follower page's scripts and fonts, whose names carry a content hash.
import express, { Router } from 'express';
import {
  FOLLOWER_ASSETS_PATH,
  FOLLOWER_BUILD_DIRECTORY,
} from '../config/followerBuild.ts';

export function createFollowerAssetsRouter(): Router {
  return Router().use(
    FOLLOWER_ASSETS_PATH,
    express.static(FOLLOWER_BUILD_DIRECTORY, {
      redirect: false,
      // The `maxAge` option would not replace the app's default of no-store.
      setHeaders: response =>
        response.setHeader(
          'Cache-Control',
          'public, max-age=31536000, immutable'
        ),
    })
  );
}
