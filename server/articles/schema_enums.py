ENUM_NAMES = {"ArticleTopic": "articles.models.ArticleTopic"}
