/**
 * Android restores an activity with the intent that first launched it. A sign-in link would
 * therefore open again each time the member returns to the app after its process has ended.
 */

const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

/** A link that is opened while the activity is restored arrives separately, in `onNewIntent`. */
const CLEAR_RESTORED_LINK_SOURCE = `\
    val historyFlag = intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY
    if (savedInstanceState != null || historyFlag != 0) intent.data = null`;

module.exports = (config) =>
  withMainActivity(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: CLEAR_RESTORED_LINK_SOURCE,
      tag: 'single-use-launch-link',
      // expo-linking reads the intent during this call.
      anchor: /super\.onCreate\(/,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });
