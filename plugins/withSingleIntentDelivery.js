const { AndroidConfig, CodeGenerator, withMainActivity } = require('expo/config-plugins');

const IMPORTS = ['android.content.Intent', 'expo.modules.shareintent.ExpoShareIntentSingleton'];

const KOTLIN_INSERTIONS = [
  {
    tag: 'legible-drop-replayed-intent',
    anchor: /super\.onCreate\(/,
    newSrc: `    // A restored activity receives the share or link that first launched it again.
    val isFromRecents = (intent.flags and Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || isFromRecents) intent.setDataAndType(null, null)`,
  },
  {
    tag: 'legible-store-new-share',
    anchor: /override fun onCreate\(/,
    newSrc: `  // Stores a share until JavaScript requests it. As an event it would be lost while the app is starting.
  override fun onNewIntent(intent: Intent) {
    if (intent.action == Intent.ACTION_SEND) {
      ExpoShareIntentSingleton.intent = Intent(intent)
      intent.setDataAndType(null, null)
    }
    super.onNewIntent(intent)
  }`,
  },
];

/**
 * Makes each Android share and link arrive exactly once. After the system has killed the app's process,
 * expo-share-intent alone repeats the previous share and loses the new one.
 */
function withSingleIntentDelivery(config) {
  return withMainActivity(config, (activityConfig) => {
    let source = AndroidConfig.CodeMod.addImports(activityConfig.modResults.contents, IMPORTS, false);
    for (const insertion of KOTLIN_INSERTIONS)
      source = CodeGenerator.mergeContents({ ...insertion, src: source, offset: 0, comment: '//' }).contents;
    activityConfig.modResults.contents = source;
    return activityConfig;
  });
}

module.exports = withSingleIntentDelivery;
