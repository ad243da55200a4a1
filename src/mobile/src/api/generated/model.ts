/**
 * Generated from openapi.yaml by `npm run generate:api`.
 */
export type SubscriptionTier = typeof SubscriptionTier[keyof typeof SubscriptionTier];


export const SubscriptionTier = {
  none: 'none',
  monthly: 'monthly',
} as const;

export interface Account {
  id: string;
  /** @maxLength 254 */
  email: string;
  /**
     * @minimum 0
     * @maximum 2147483647
     */
  credit_balance: number;
  welcome_granted: boolean;
  subscription_tier: SubscriptionTier;
  /** @nullable */
  subscription_expires_at: string | null;
  subscription_will_renew: boolean;
  /**
     * The calling device's push token.
     * @nullable
     */
  push_token: string | null;
  clip_count: number;
  voice_count: number;
  created_at: string;
}

export type AdState = typeof AdState[keyof typeof AdState];


export const AdState = {
  queued: 'queued',
  scripting: 'scripting',
  voicing: 'voicing',
  rendering: 'rendering',
  ready: 'ready',
  failed: 'failed',
} as const;

export type Angle = typeof Angle[keyof typeof Angle];


export const Angle = {
  problem_and_fix: 'problem_and_fix',
  three_reasons: 'three_reasons',
  close_up: 'close_up',
  how_it_works: 'how_it_works',
  daily_routine: 'daily_routine',
  gift: 'gift',
  value: 'value',
  first_look: 'first_look',
  checklist: 'checklist',
  treat_yourself: 'treat_yourself',
  questions: 'questions',
} as const;

export type VoiceKind = typeof VoiceKind[keyof typeof VoiceKind];


export const VoiceKind = {
  studio: 'studio',
  clone: 'clone',
} as const;

/**
 * The voice of a project or an ad. A deleted voice cannot speak new lines.
 */
export interface VoiceSummary {
  id: string;
  kind: VoiceKind;
  /** @maxLength 60 */
  name: string;
  is_deleted: boolean;
}

export type JobState = typeof JobState[keyof typeof JobState];


export const JobState = {
  queued: 'queued',
  running: 'running',
  succeeded: 'succeeded',
  failed: 'failed',
} as const;

/**
 * Facts about the rendered video.
 */
export interface AdChecks {
  duration_ms: number;
  width: number;
  height: number;
  /** @nullable */
  hook_end_ms: number | null;
  /** @nullable */
  first_cut_ms: number | null;
  has_text_in_first_frame: boolean;
  has_subtitles: boolean;
  has_end_card: boolean;
  is_text_in_safe_area: boolean;
}

export type TextStyleName = typeof TextStyleName[keyof typeof TextStyleName];


export const TextStyleName = {
  pop: 'pop',
  label: 'label',
  clean: 'clean',
} as const;

export type MotionPreset = typeof MotionPreset[keyof typeof MotionPreset];


export const MotionPreset = {
  none: 'none',
  slowZoomIn: 'slowZoomIn',
  zoomOut: 'zoomOut',
  pan: 'pan',
} as const;

export type OverlayPosition = typeof OverlayPosition[keyof typeof OverlayPosition];


export const OverlayPosition = {
  top: 'top',
  middle: 'middle',
  bottom: 'bottom',
} as const;

export interface Segment {
  id: string;
  /** The index in `segments`. */
  order?: number;
  clip_id: string;
  /**
     * @minimum 0
     * @maximum 2147483647
     */
  in_ms: number;
  /**
     * @minimum 0
     * @maximum 2147483647
     */
  out_ms: number;
  /**
     * @minimum 0.5
     * @maximum 2
     */
  speed: number;
  keep_original_sound: boolean;
  is_talking: boolean;
  motion_preset: MotionPreset;
  /**
     * @minimum 1
     * @maximum 1.5
     */
  zoom: number;
  /**
     * @minimum 0
     * @maximum 1
     * @nullable
     */
  focus_x: number | null;
  /**
     * @minimum 0
     * @maximum 1
     * @nullable
     */
  focus_y: number | null;
  follow_product: boolean;
  /**
     * @maxLength 300
     * @nullable
     */
  overlay_text: string | null;
  overlay_position: OverlayPosition;
  overlay_style: TextStyleName;
}

export type LineRole = typeof LineRole[keyof typeof LineRole];


export const LineRole = {
  hook: 'hook',
  body: 'body',
  call_to_action: 'call_to_action',
} as const;

export type ProductField = typeof ProductField[keyof typeof ProductField];


export const ProductField = {
  name: 'name',
  description: 'description',
  key_points: 'key_points',
  price_text: 'price_text',
} as const;

export type VoiceLineState = typeof VoiceLineState[keyof typeof VoiceLineState];


export const VoiceLineState = {
  pending: 'pending',
  ready: 'ready',
  failed: 'failed',
  unvoiced: 'unvoiced',
} as const;

export interface WordTiming {
  text: string;
  start_ms: number;
  end_ms: number;
}

/**
 * Words shown together. Times count from the start of the take.
 */
export interface Cue {
  start_ms: number;
  end_ms: number;
  words: WordTiming[];
}

export interface Take {
  id: string;
  /** @maxLength 300 */
  text: string;
  voice_id: string;
  audio_url: string;
  /**
     * @minimum 0
     * @maximum 2147483647
     */
  duration_ms: number;
  words: WordTiming[];
  cues: Cue[];
  waveform: number[];
}

/**
 * While `state` is pending or unvoiced, `take` is the previous take or null.
 */
export interface VoiceLine {
  id: string;
  segment_id: string;
  /** @maxLength 300 */
  text: string;
  role: LineRole;
  source_field: ProductField | null;
  state: VoiceLineState;
  take: Take | null;
}

export type ClipSource = typeof ClipSource[keyof typeof ClipSource];


export const ClipSource = {
  recorded: 'recorded',
  imported: 'imported',
} as const;

export type IngestState = typeof IngestState[keyof typeof IngestState];


export const IngestState = {
  pending: 'pending',
  ready: 'ready',
  failed: 'failed',
} as const;

export interface Clip {
  id: string;
  product_id: string;
  product_name: string;
  /** @maxLength 60 */
  label: string;
  source: ClipSource;
  /**
     * @minimum 0
     * @maximum 2147483647
     */
  duration_ms: number;
  /**
     * @minimum 0
     * @maximum 2147483647
     */
  width: number;
  /**
     * @minimum 0
     * @maximum 2147483647
     */
  height: number;
  has_audio: boolean;
  /**
     * @minimum 0
     * @maximum 2147483647
     */
  size_bytes: number;
  ingest_state: IngestState;
  /** @nullable */
  thumbnail_url: string | null;
  /**
     * One row of `filmstrip_frame_count` evenly spaced, uncropped frames.
     * @nullable
     */
  filmstrip_url: string | null;
  /**
     * @minimum 0
     * @maximum 32767
     */
  filmstrip_frame_count: number;
  /**
     * A phone-size MP4, made after ingest.
     * @nullable
     */
  preview_url: string | null;
  original_url: string;
  focus_x: number;
  focus_y: number;
  focus_confidence: number;
  is_product_cropped: boolean;
  created_at: string;
}

/**
 * An ad with its timeline.
 */
export interface Ad {
  id: string;
  project_id: string;
  /**
     * @minimum 0
     * @maximum 32767
     */
  index: number;
  state: AdState;
  /**
     * @minimum 0
     * @maximum 32767
     */
  progress_percent: number;
  angle: Angle | null;
  hook: string;
  /** @nullable */
  error_code: string | null;
  /**
     * @minimum 0
     * @maximum 2147483647
     */
  refunded_credits: number;
  script_approved: boolean;
  /**
     * @minimum 0
     * @maximum 2147483647
     */
  render_version: number;
  is_render_outdated: boolean;
  /** @nullable */
  video_url: string | null;
  /** @nullable */
  thumbnail_url: string | null;
  /**
     * @minimum 0
     * @maximum 2147483647
     * @nullable
     */
  duration_ms: number | null;
  /** @nullable */
  exported_at: string | null;
  product_id: string;
  product_name: string;
  target_length_sec: number;
  voice_id: string;
  voice: VoiceSummary;
  /** @maxLength 2200 */
  caption: string;
  caption_state: JobState | null;
  checks: AdChecks | null;
  /**
     * @minimum 0
     * @maximum 2147483647
     */
  timeline_version: number;
  /**
     * @minimum 0
     * @maximum 2147483647
     */
  rendered_timeline_version: number;
  /** Whether discarding the edits would make the video current. */
  can_revert: boolean;
  subtitle_style: TextStyleName | null;
  is_voiceover_muted: boolean;
  segments: Segment[];
  voice_lines: VoiceLine[];
  /** The clips of the segments and of the project, without deleted ones. */
  clips: Clip[];
}

export interface AdExport {
  download_url: string;
}

/**
 * An ad has a video once `render_version` is above 0.
 *
 * During a re-render, `state` is rendering and `video_url` is the last good video. After a failed
 * re-render, `state` is ready and `error_code` is set.
 */
export interface AdSummary {
  id: string;
  project_id: string;
  /**
     * @minimum 0
     * @maximum 32767
     */
  index: number;
  state: AdState;
  /**
     * @minimum 0
     * @maximum 32767
     */
  progress_percent: number;
  angle: Angle | null;
  hook: string;
  /** @nullable */
  error_code: string | null;
  /**
     * @minimum 0
     * @maximum 2147483647
     */
  refunded_credits: number;
  script_approved: boolean;
  /**
     * @minimum 0
     * @maximum 2147483647
     */
  render_version: number;
  is_render_outdated: boolean;
  /** @nullable */
  video_url: string | null;
  /** @nullable */
  thumbnail_url: string | null;
  /**
     * @minimum 0
     * @maximum 2147483647
     * @nullable
     */
  duration_ms: number | null;
  /** @nullable */
  exported_at: string | null;
}

export type Anchor = typeof Anchor[keyof typeof Anchor];


export const Anchor = {
  top: 'top',
  bottom: 'bottom',
} as const;

export interface AppStoreNotificationRequest {
  /**
     * @minLength 1
     * @maxLength 131072
     */
  signedPayload: string;
}

export interface AppleSignInRequest {
  /**
     * @minLength 1
     * @maxLength 8192
     */
  identity_token: string;
  /**
     * The nonce before hashing.
     * @minLength 1
     * @maxLength 255
     */
  nonce: string;
  /**
     * @minLength 1
     * @maxLength 1024
     * @nullable
     */
  authorization_code?: string | null;
}

/**
 * A clip cannot be deleted while `unfinished_ad_count` is above 0.
 */
export interface ClipUsage {
  unfinished_ad_count: number;
  /** @nullable */
  unfinished_project_id: string | null;
  finished_ad_count: number;
}

/**
 * Credits per ad: base + step credits * target length / step seconds (+ cloned voice).
 */
export interface Prices {
  welcome_credits: number;
  ad_base_credits: number;
  length_step_credits: number;
  length_step_sec: number;
  cloned_voice_credits: number;
  revoice_credits: number;
  caption_credits: number;
}

export interface Limits {
  product_name_max_length: number;
  short_name_max_length: number;
  spoken_name_max_length: number;
  description_max_length: number;
  key_point_max_count: number;
  key_point_max_length: number;
  price_text_max_length: number;
  product_image_max_size_bytes: number;
  clip_label_max_length: number;
  clip_min_duration_ms: number;
  clip_max_duration_ms: number;
  clip_max_size_bytes: number;
  upload_chunk_max_size_bytes: number;
  project_clip_max_count: number;
  variant_max_count: number;
  length_tolerance_percent: number;
  segment_min_duration_ms: number;
  segment_max_count: number;
  min_speed: number;
  max_speed: number;
  min_zoom: number;
  max_zoom: number;
  overlay_text_max_length: number;
  voice_line_max_count: number;
  voice_line_max_length: number;
  caption_max_length: number;
  consent_min_duration_ms: number;
  consent_max_duration_ms: number;
  voice_sample_min_duration_ms: number;
  voice_sample_max_duration_ms: number;
  voice_sample_max_size_bytes: number;
}

export interface TargetLength {
  length_sec: number;
  max_talking_duration_ms: number;
}

export interface TextStyle {
  font_size: number;
  font_weight: number;
  color: string;
  /** @nullable */
  highlight_color: string | null;
  /** @nullable */
  highlight_background_color: string | null;
  /** @nullable */
  outline_color: string | null;
  outline_width: number;
  /** @nullable */
  background_color: string | null;
  padding_x: number;
  padding_y: number;
  corner_radius: number;
  shadow_color: string;
  shadow_blur: number;
  shadow_offset_y: number;
}

export interface TextStyles {
  pop: TextStyle;
  label: TextStyle;
  clean: TextStyle;
}

export interface EndCardStyle {
  title_scale: number;
  detail: TextStyle;
  call_to_action: TextStyle;
  gap: number;
}

/**
 * In pixels of the 1080x1920 frame.
 */
export interface TextBox {
  x: number;
  y: number;
  width: number;
  height: number;
  anchor: Anchor;
}

export interface TextBoxes {
  top: TextBox;
  middle: TextBox;
  bottom: TextBox;
}

/**
 * In pixels of the 1080x1920 frame.
 */
export interface Rectangle {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface MotionKeyframes {
  start_scale: number;
  end_scale: number;
  is_panning: boolean;
}

export interface MotionKeyframesByPreset {
  none: MotionKeyframes;
  slowZoomIn: MotionKeyframes;
  zoomOut: MotionKeyframes;
  pan: MotionKeyframes;
}

export interface Config {
  prices: Prices;
  limits: Limits;
  target_lengths: TargetLength[];
  text_styles: TextStyles;
  end_card_style: EndCardStyle;
  text_boxes: TextBoxes;
  safe_area: Rectangle[];
  motion_keyframes: MotionKeyframesByPreset;
  waveform_interval_ms: number;
  consent_phrase: string;
  enrolment_passage: string;
  /** @nullable */
  terms_url: string | null;
  /** @nullable */
  privacy_url: string | null;
}

export type ErrorResponseFields = {[key: string]: string[]};

export interface ErrorResponse {
  code: string;
  message: string;
  fields?: ErrorResponseFields;
  retry_after_sec?: number;
  offset_bytes?: number;
}

export type JobKind = typeof JobKind[keyof typeof JobKind];


export const JobKind = {
  generate: 'generate',
  render: 'render',
  revoice: 'revoice',
  voice_change: 'voice_change',
  pronunciation: 'pronunciation',
  caption: 'caption',
} as const;

export interface Job {
  id: string;
  ad_id: string;
  kind: JobKind;
  state: JobState;
  /** @nullable */
  error_code: string | null;
  /**
     * @minimum 0
     * @maximum 2147483647
     */
  credits_charged: number;
  /** The takes that the job made or reused. */
  takes: Take[];
}

export type LedgerReason = typeof LedgerReason[keyof typeof LedgerReason];


export const LedgerReason = {
  welcome: 'welcome',
  purchase: 'purchase',
  subscription: 'subscription',
  generate: 'generate',
  revoice: 'revoice',
  caption: 'caption',
  refund: 'refund',
} as const;

export interface LedgerEntry {
  id: string;
  /**
     * @minimum -2147483648
     * @maximum 2147483647
     */
  delta: number;
  reason: LedgerReason;
  /**
     * The id of the project, job or purchase.
     * @nullable
     */
  ref_id: string | null;
  /** The work that was charged or refunded. */
  job_kind: JobKind | null;
  /**
     * The number of ads or voice lines charged.
     * @minimum 0
     * @maximum 32767
     */
  item_count: number;
  /** @nullable */
  product_name: string | null;
  /**
     * The store product bought or refunded.
     * @nullable
     */
  product_code: string | null;
  created_at: string;
}

/**
 * A repeat with the same `id` or `upload_id` returns the existing clip.
 */
export interface NewClipRequest {
  id?: string;
  upload_id: string;
  product_id: string;
  source: ClipSource;
  /** @maxLength 60 */
  label?: string;
}

/**
 * A repeat with the same `id` updates that product.
 */
export interface NewProductRequest {
  id?: string;
  /**
     * @maxLength 2048
     * @nullable
     */
  source_url?: string | null;
  /**
     * @minLength 1
     * @maxLength 120
     */
  name: string;
  /**
     * The name that scripts use. When empty, `suggested_short_name` applies.
     * @maxLength 60
     */
  short_name?: string;
  /**
     * A spelling of the short name that is used for speech only.
     * @maxLength 120
     */
  spoken_name?: string;
  /** @maxLength 2000 */
  description?: string;
  /**
     * @maxItems 5
     * @items.maxLength 200
     */
  key_points?: string[];
  /**
     * @maxLength 60
     * @nullable
     */
  price_text?: string | null;
  image_url?: string | null;
  /** A complete `product_image` upload. It overrides `image_url`. */
  image_upload_id?: string;
}

export interface ProjectClipRequest {
  clip_id: string;
  /**
     * @minimum 0
     * @maximum 2147483647
     */
  in_ms: number;
  /**
     * @minimum 0
     * @maximum 2147483647
     */
  out_ms: number;
  keep_original_sound?: boolean;
  is_talking?: boolean;
  follow_product?: boolean;
}

export interface NewProjectRequest {
  product_id: string;
  /**
     * @minItems 1
     * @maxItems 20
     */
  clips: ProjectClipRequest[];
  /**
     * @minimum 1
     * @maximum 5
     */
  variant_count: number;
  /** One of the config's `target_lengths`. */
  target_length_sec: number;
  voice_id: string;
  include_subtitles: boolean;
  subtitle_style?: TextStyleName;
}

export type UploadKind = typeof UploadKind[keyof typeof UploadKind];


export const UploadKind = {
  clip: 'clip',
  voice_sample: 'voice_sample',
  product_image: 'product_image',
} as const;

export interface NewUploadRequest {
  kind: UploadKind;
  /** @minimum 1 */
  size_bytes: number;
}

/**
 * `has_consent` is the checkbox. A repeat with the same `id` returns the existing clone.
 */
export interface NewVoiceRequest {
  id?: string;
  /**
     * @minLength 1
     * @maxLength 60
     */
  name: string;
  has_consent: boolean;
  consent_upload_id: string;
}

export interface PaginatedClipList {
  results: Clip[];
  /**
     * The URL of the next page, which carries its `cursor` parameter.
     * @nullable
     */
  next: string | null;
}

export interface PaginatedLedgerEntryList {
  results: LedgerEntry[];
  /**
     * The URL of the next page, which carries its `cursor` parameter.
     * @nullable
     */
  next: string | null;
}

export interface Product {
  id: string;
  /**
     * @maxLength 2048
     * @nullable
     */
  source_url: string | null;
  /** @maxLength 120 */
  name: string;
  /**
     * The name that scripts use. When empty, `suggested_short_name` applies.
     * @maxLength 60
     */
  short_name: string;
  /**
     * A spelling of the short name that is used for speech only.
     * @maxLength 120
     */
  spoken_name: string;
  /** @maxLength 2000 */
  description: string;
  /** @items.maxLength 200 */
  key_points: string[];
  /**
     * @maxLength 60
     * @nullable
     */
  price_text: string | null;
  /** @nullable */
  image_url: string | null;
  has_uploaded_image: boolean;
  suggested_short_name: string;
  non_english_fields: ProductField[];
  clip_count: number;
  /** Ads with a video, which a change of `spoken_name` may outdate. */
  finished_ad_count: number;
  is_archived: boolean;
  created_at: string;
  updated_at: string;
}

export interface PaginatedProductList {
  results: Product[];
  /**
     * The URL of the next page, which carries its `cursor` parameter.
     * @nullable
     */
  next: string | null;
}

export interface ProjectClip {
  clip_id: string;
  /**
     * @minimum 0
     * @maximum 2147483647
     */
  in_ms: number;
  /**
     * @minimum 0
     * @maximum 2147483647
     */
  out_ms: number;
  keep_original_sound: boolean;
  is_talking: boolean;
  follow_product: boolean;
}

export interface Project {
  id: string;
  product_id: string;
  product_name: string;
  /** @nullable */
  thumbnail_url: string | null;
  /**
     * @minimum 0
     * @maximum 32767
     */
  variant_count: number;
  /**
     * @minimum 0
     * @maximum 32767
     */
  target_length_sec: number;
  voice_id: string;
  voice: VoiceSummary;
  include_subtitles: boolean;
  subtitle_style: TextStyleName;
  /**
     * @minimum 0
     * @maximum 2147483647
     */
  credits_charged: number;
  retry_credits: number;
  /**
     * Null when no ad is being generated or re-rendered.
     * @nullable
     */
  estimated_finish_at: string | null;
  /** The selection, without deleted clips. */
  clips: ProjectClip[];
  ads: AdSummary[];
  created_at: string;
}

export interface PaginatedProjectList {
  results: Project[];
  /**
     * The URL of the next page, which carries its `cursor` parameter.
     * @nullable
     */
  next: string | null;
}

export type VoiceStatus = typeof VoiceStatus[keyof typeof VoiceStatus];


export const VoiceStatus = {
  recording: 'recording',
  processing: 'processing',
  ready: 'ready',
  failed: 'failed',
} as const;

export interface Voice {
  id: string;
  kind: VoiceKind;
  /** @maxLength 60 */
  name: string;
  description: string;
  status: VoiceStatus;
  /** @nullable */
  error_code: string | null;
  /** @nullable */
  consent_at: string | null;
  /** @nullable */
  preview_url: string | null;
}

export interface PaginatedVoiceList {
  results: Voice[];
  /**
     * The URL of the next page, which carries its `cursor` parameter.
     * @nullable
     */
  next: string | null;
}

export interface PatchedAccountUpdateRequest {
  /**
     * @minLength 1
     * @maxLength 512
     * @nullable
     */
  push_token?: string | null;
}

export interface PatchedAdUpdateRequest {
  /** @maxLength 2200 */
  caption?: string;
}

export interface PatchedClipUpdateRequest {
  /** @maxLength 60 */
  label?: string;
}

/**
 * An omitted field keeps its value. A null `image_url` removes the image.
 */
export interface PatchedProductInputRequest {
  /**
     * @maxLength 2048
     * @nullable
     */
  source_url?: string | null;
  /**
     * @minLength 1
     * @maxLength 120
     */
  name?: string;
  /**
     * The name that scripts use. When empty, `suggested_short_name` applies.
     * @maxLength 60
     */
  short_name?: string;
  /**
     * A spelling of the short name that is used for speech only.
     * @maxLength 120
     */
  spoken_name?: string;
  /** @maxLength 2000 */
  description?: string;
  /**
     * @maxItems 5
     * @items.maxLength 200
     */
  key_points?: string[];
  /**
     * @maxLength 60
     * @nullable
     */
  price_text?: string | null;
  image_url?: string | null;
  /** A complete `product_image` upload. It overrides `image_url`. */
  image_upload_id?: string;
}

export interface ProductLookupRequest {
  /**
     * A link, or text that contains one.
     * @minLength 1
     * @maxLength 8192
     */
  url: string;
}

export interface ProductPage {
  source_url: string;
  name: string;
  description: string;
  /** @nullable */
  price_text: string | null;
  /** @nullable */
  image_url: string | null;
  suggested_key_points: string[];
}

export interface PronunciationPreview {
  audio_url: string;
}

export interface PronunciationPreviewRequest {
  /**
     * @minLength 1
     * @maxLength 300
     */
  text: string;
}

export interface Purchase {
  id: string;
  product_code: string;
  store_transaction_id: string;
  /**
     * @minimum 0
     * @maximum 2147483647
     */
  credits_granted: number;
  is_refunded: boolean;
  created_at: string;
}

export interface ReceiptRequest {
  /**
     * `app_store` or `google_play`.
     * @minLength 1
     * @maxLength 32
     */
  store: string;
  /**
     * @minLength 1
     * @maxLength 32768
     */
  receipt: string;
}

export interface Redemption {
  purchase: Purchase;
  /** False if the account already had the purchase. */
  is_new: boolean;
}

export interface RenderRequest {
  /** When given, the render is refused if this version is stale. */
  timeline_version?: number;
}

export interface RevoiceRequest {
  voice_line_id: string;
  /**
     * @minLength 1
     * @maxLength 300
     */
  text: string;
}

export interface SegmentRequest {
  id: string;
  clip_id: string;
  /**
     * @minimum 0
     * @maximum 2147483647
     */
  in_ms: number;
  /**
     * @minimum 0
     * @maximum 2147483647
     */
  out_ms: number;
  /**
     * @minimum 0.5
     * @maximum 2
     */
  speed?: number;
  keep_original_sound?: boolean;
  is_talking?: boolean;
  motion_preset?: MotionPreset;
  /**
     * @minimum 1
     * @maximum 1.5
     */
  zoom?: number;
  /**
     * @minimum 0
     * @maximum 1
     * @nullable
     */
  focus_x?: number | null;
  /**
     * @minimum 0
     * @maximum 1
     * @nullable
     */
  focus_y?: number | null;
  follow_product?: boolean;
  /**
     * @maxLength 300
     * @nullable
     */
  overlay_text?: string | null;
  overlay_position?: OverlayPosition;
  overlay_style?: TextStyleName;
}

export interface Session {
  token: string;
  user: Account;
}

export interface SignInCodeRequest {
  /**
     * @minLength 1
     * @maxLength 254
     */
  email: string;
  /**
     * @minLength 1
     * @maxLength 20
     */
  code: string;
}

export interface SignInEmailRequest {
  /**
     * @minLength 1
     * @maxLength 254
     */
  email: string;
}

export interface StoreProduct {
  /** The product id in the stores. */
  code: string;
  credit_amount: number;
  is_subscription: boolean;
}

export interface StoreProductList {
  results: StoreProduct[];
  /** @nullable */
  next: string | null;
}

/**
 * The server attaches the ad's take that has this text in the ad's voice.
 */
export interface VoiceLineInputRequest {
  id: string;
  segment_id: string;
  /**
     * @minLength 1
     * @maxLength 300
     */
  text: string;
  role?: LineRole;
}

/**
 * Lists are in playing order. An omitted option keeps its value.
 */
export interface TimelineRequest {
  timeline_version: number;
  /**
     * @minItems 1
     * @maxItems 150
     */
  segments: SegmentRequest[];
  /** @maxItems 60 */
  voice_lines: VoiceLineInputRequest[];
  subtitle_style?: TextStyleName | null;
  is_voiceover_muted?: boolean;
  voice_id?: string;
}

export interface Upload {
  id: string;
  kind: UploadKind;
  /**
     * @minimum 0
     * @maximum 2147483647
     */
  size_bytes: number;
  /**
     * @minimum 0
     * @maximum 2147483647
     */
  offset_bytes: number;
  is_complete: boolean;
}

export interface VoiceChangeRequest {
  voice_id: string;
}

export interface VoiceSampleRequest {
  upload_id: string;
}

export type ListClipsParams = {
  /** The pagination cursor value. */
  cursor?: string;
  /** Number of results to return per page. */
  page_size?: number;
  product_id?: string;
};

export type ListLedgerEntriesParams = {
  /** The pagination cursor value. */
  cursor?: string;
  /** Number of results to return per page. */
  page_size?: number;
};

export type ListProductsParams = {
  /** The pagination cursor value. */
  cursor?: string;
  /** List only products with clips, archived ones included. */
  has_clips?: boolean;
  /** Number of results to return per page. */
  page_size?: number;
  /** @maxLength 120 */
  search?: string;
};

export type ListProjectsParams = {
  /** The pagination cursor value. */
  cursor?: string;
  /** Number of results to return per page. */
  page_size?: number;
};

export type ListStoreProductsParams = {
  /**
   * `android` lists packs only.
   * @minLength 1
   */
  platform?: string;
};

export type SendUploadChunkParams = {
  /** @minimum 0 */
  offset_bytes: number;
};

export type ListVoicesParams = {
  /** The pagination cursor value. */
  cursor?: string;
  /** Number of results to return per page. */
  page_size?: number;
};

