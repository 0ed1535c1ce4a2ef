/*
 * A phone keeps the layout of a screen that another one covers. The browser's navigator removes it,
 * and a FlashList that measures its rows at height 0 then renders all of them.
 */
div[style*='display: none']:has([data-testid='map-screen'], [data-testid='campground-detail']) {
  display: flex !important;
  visibility: hidden;
}
